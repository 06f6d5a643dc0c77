import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './apiError';
import type { ErrorResponse, paths } from './schema.gen';

export const REQUEST_TIMEOUT_MS = 10_000;
/** A 10 MB file needs about two minutes on a 3G uplink. */
const UPLOAD_TIMEOUT_MS = 120_000;
const UPLOAD_PATH = '/parts/import' satisfies keyof paths;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
    baseUrl: string;
    fetch: (request: Request) => Promise<Response>;
    getToken: () => string | undefined;
    isOnline: () => boolean;
    onTokenRejected: (token: string) => void;
    onReachabilityChange: (isReachable: boolean) => void;
}

/** Returns a typed client whose calls reject with an `ApiError` unless the server answers with a 2xx status. */
export function createApiClient(options: ApiClientOptions): ApiClient {
    const { baseUrl, fetch, getToken, isOnline, onTokenRejected, onReachabilityChange } = options;

    // The body is read here so that the timeout also covers a connection that stalls after the headers.
    async function fetchWithTimeout(request: Request) {
        const controller = new AbortController();
        const timeoutMs = request.url.startsWith(baseUrl + UPLOAD_PATH) ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
        const timer = setTimeout(() => controller.abort(), timeoutMs);
        try {
            const response = await fetch(new Request(request, { signal: controller.signal }));
            const body = await response.text();
            // On Android, a body that is cut off resolves with its first part. Parsing it here detects that.
            const json: unknown = isJson(response) ? JSON.parse(body) : undefined;
            onReachabilityChange(response.status < 500);
            return { response, body, json };
        } catch (cause) {
            onReachabilityChange(false);
            const code = controller.signal.aborted ? 'timeout' : 'unreachable';
            throw new ApiError(code, { message: `${request.method} failed: ${String(cause)}` }, isWrite(request));
        } finally {
            clearTimeout(timer);
        }
    }

    async function sendRequest(request: Request): Promise<Response> {
        if (isWrite(request) && !isOnline()) {
            throw new ApiError('offline', { message: `${request.method} not sent: the device is offline` });
        }
        const token = getToken();
        if (token) {
            request.headers.set('Authorization', `Bearer ${token}`);
        }

        const { response, body, json } = await fetchWithTimeout(request);
        if (response.ok) {
            return new Response(body || null, { status: response.status });
        }

        // A reverse proxy answers in HTML when the server is down.
        const proxyError = { code: 'unavailable', message: `status ${response.status} without a JSON body` };
        const { code, ...details } = (json ?? proxyError) as ErrorResponse;
        if (code === 'unauthorized' && token) {
            onTokenRejected(token);
        }
        throw new ApiError(code, details, isWrite(request) && response.status >= 500);
    }

    return createClient<paths>({ baseUrl, fetch: sendRequest });
}

/** Returns the JSON body of a call that has one. */
export async function readData<Data>(call: Promise<{ data?: Data; response: Response }>): Promise<Data> {
    const { data, response } = await call;
    if (data === undefined) {
        throw new Error(`readData: response with status ${response.status} has no body`);
    }
    return data;
}

function isWrite(request: Request): boolean {
    return request.method !== 'GET';
}

function isJson(response: Response): boolean {
    return response.headers.get('Content-Type')?.includes('application/json') ?? false;
}
