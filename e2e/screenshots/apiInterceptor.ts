import type { Page, Request as BrowserRequest, Route as BrowserRoute } from 'playwright-core';

import type { InMemoryApi } from '../../dev/api/inMemoryApi';
import type { Route } from '../../dev/api/routes';

interface InterceptorOptions {
    api: InMemoryApi;
    apiBaseUrl: string;
    usesFixtures: boolean;
}

export type ApiInterceptor = Awaited<ReturnType<typeof interceptApi>>;

/** The only writes that reach the dev server, because later reads need its token. */
const SESSION_ROUTES: Route[] = ['POST /auth/login', 'POST /auth/refresh'];

function convertRequest(request: BrowserRequest): Request {
    return new Request(request.url(), {
        method: request.method(),
        headers: request.headers(),
        body: request.postDataBuffer()
    });
}

/** Sends reads to the dev server, and overrides and writes to `api`, so that no scenario changes the demo data. */
export async function interceptApi(page: Page, { api, apiBaseUrl, usesFixtures }: InterceptorOptions) {
    const state = { isOffline: false, withheldRequestCount: 0 };

    function isServerRoute(request: BrowserRequest): boolean {
        const { route } = api.matchRoute(request.method(), request.url());
        return (
            !usesFixtures && !api.hasOverride(route) && (request.method() === 'GET' || SESSION_ROUTES.includes(route))
        );
    }

    async function answerFromMemory(route: BrowserRoute) {
        state.withheldRequestCount++;
        const response = await api.fetch(convertRequest(route.request())).catch(() => null);
        state.withheldRequestCount--;
        if (!response) {
            return route.abort();
        }
        await route.fulfill({ status: response.status, contentType: 'application/json', body: await response.text() });
    }

    async function handleRoute(route: BrowserRoute) {
        if (state.isOffline || new URL(route.request().url()).pathname.startsWith('/dev/')) {
            return route.abort();
        }
        await (isServerRoute(route.request()) ? route.continue() : answerFromMemory(route));
    }

    await page.route((url) => url.port === new URL(apiBaseUrl).port, handleRoute);
    // Silences live events and Metro's hot reload: either could change the screen during a scenario.
    await page.routeWebSocket(/./, () => undefined);

    return {
        getWithheldRequestCount: () => state.withheldRequestCount,
        async goOffline() {
            state.isOffline = true;
            await page.evaluate('window.dispatchEvent(new Event("offline"))');
        }
    };
}
