import { ApiError, hasErrorCode } from './apiError';

/** Reuses a key until the server has accepted or refused its request, so that a retry cannot write twice. */
export function createIdempotencyKeys(generateId: () => string) {
    const keysByScope = new Map<string, string>();

    /** A form needs no `scope`; a scanner passes the scanned code. */
    async function sendWithKey<Result>(send: (idempotencyKey: string) => Promise<Result>, scope = ''): Promise<Result> {
        const idempotencyKey = keysByScope.get(scope) ?? generateId();
        keysByScope.set(scope, idempotencyKey);
        try {
            const result = await send(idempotencyKey);
            keysByScope.delete(scope);
            return result;
        } catch (error) {
            if (isFinalRefusal(error)) {
                keysByScope.delete(scope);
            }
            throw error;
        }
    }

    return { sendWithKey };
}

/** An offline or rate-limited attempt says nothing about an earlier attempt with the same key. */
function isFinalRefusal(error: unknown): boolean {
    return error instanceof ApiError && !error.isResultUnknown && !hasErrorCode(error, 'offline', 'rate_limited');
}
