import type { ErrorCode, ErrorResponse } from '../../src/services/schema.gen';

const DEFAULT_PAGE_SIZE = 50;

export function replyWithError(status: number, code: ErrorCode, details: Partial<ErrorResponse> = {}) {
    const body: ErrorResponse = { code, message: `scripted ${status} ${code}`, ...details };
    return () => Response.json(body, { status });
}

/** Serves `items` in pages, following the request's `cursor` and `limit`. */
export function replyWithPages<Item>(items: readonly Item[]) {
    return ({ query }: { query: Record<string, string> }) => {
        const startIndex = Number(query.cursor ?? 0);
        const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
        return {
            items: items.slice(startIndex, endIndex),
            nextCursor: endIndex < items.length ? String(endIndex) : null
        };
    };
}

export function replyWithNoContent(): Response {
    return new Response(null, { status: 204 });
}

/** The request arrives, and the connection fails before the response. */
export function loseResponse(): never {
    throw new TypeError('Network request failed');
}

/** The request stays pending until the client aborts it. */
export function neverRespond(): Promise<never> {
    return new Promise(() => undefined);
}
