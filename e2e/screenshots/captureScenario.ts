import path from 'node:path';
import type { Browser, CDPSession, Page } from 'playwright-core';

import { mechanicUser } from '../../dev/api/fixtures/accounts';
import { createInMemoryApi } from '../../dev/api/inMemoryApi';
import { SESSION_TOKEN_KEY } from '../../dev/preview/browserStandIns';
import { languages } from '../../src/i18n/languages';
import type { Session } from '../../src/services/schema.gen';
import { collectPageErrors } from '../browser/pageErrors';
import { BUNDLE_TIMEOUT_MS, type Preview } from '../browser/preview';
import { interceptApi } from './apiInterceptor';
import { createAppDriver } from './appDriver';
import { trackActivity } from './pageActivity';
import type { Scenario } from './scenario';
import { getSession } from './sessions';
import type { Variant } from './variants';

/** One page load. Its variants share a language, and differ in size and theme. */
export interface Capture {
    /** `<family>/<scenario name>`. */
    id: string;
    scenario: Scenario;
    variants: Variant[];
}

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const ACTION_TIMEOUT_MS = 20_000;
const HIDE_FAKES_STYLE = '[data-testid^="fake-"] { display: none !important; } * { outline: none !important; }';

function createStorageState(origin: string, session: Session | undefined) {
    const localStorage = session
        ? [
              { name: SESSION_TOKEN_KEY, value: session.sessionToken },
              { name: 'sessionUser', value: JSON.stringify(session.user) }
          ]
        : [];
    return { cookies: [], origins: [{ origin, localStorage }] };
}

async function applyVariant(page: Page, devTools: CDPSession, { viewport, insets, colorScheme }: Variant) {
    await page.emulateMedia({ colorScheme });
    // Chromium drops a media query's change event if the query is read first, as the render after a resize does.
    await page.evaluate('new Promise(requestAnimationFrame)');
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
}

/** Rejects when the scenario cannot be completed, or when the app throws or logs an error. */
export async function captureScenario(browser: Browser, { appUrl, apiBaseUrl }: Preview, capture: Capture) {
    const { id, scenario, variants } = capture;
    const { language } = variants[0];
    const session = await getSession(apiBaseUrl, scenario);
    const page = await browser.newPage({
        locale: languages[language].locale,
        timezoneId: 'Asia/Kolkata',
        deviceScaleFactor: 2,
        reducedMotion: 'reduce',
        storageState: createStorageState(appUrl, session)
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);

    const errorMessages = collectPageErrors(page);
    const saveScreenshot = (suffix: string) =>
        page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${id}.${suffix}.png`), style: HIDE_FAKES_STYLE });

    try {
        const api = createInMemoryApi({ user: session?.user ?? mechanicUser, replies: scenario.replies });
        const interceptor = await interceptApi(page, { api, apiBaseUrl, usesFixtures: scenario.usesFixtures ?? false });
        const app = createAppDriver(page, { api, interceptor, language });
        const devTools = await page.context().newCDPSession(page);

        await trackActivity(page);
        await applyVariant(page, devTools, variants[0]);
        await page.goto(appUrl, { timeout: BUNDLE_TIMEOUT_MS });
        await page.waitForFunction(
            'document.querySelector("#root").innerText !== "" || !!document.querySelector("#root svg")'
        );
        await app.waitUntilIdle();
        await scenario.run?.(app);

        for (const [index, variant] of variants.entries()) {
            if (index > 0) {
                await applyVariant(page, devTools, variant);
            }
            await app.waitUntilIdle();
            await saveScreenshot(variant.name);
        }
    } catch (error) {
        errorMessages.add(error.message);
        await saveScreenshot('failed');
    } finally {
        // Removing the routes would otherwise send a withheld write to the dev server.
        await page.goto('about:blank');
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await page.close();
    }

    if (errorMessages.size > 0) {
        throw new Error([...errorMessages].join('\n'));
    }
}
