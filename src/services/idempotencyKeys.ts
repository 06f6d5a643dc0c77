import { ApiError, hasErrorCode } from './apiError';

/** Reuses a key until the server has accepted or refused its request, so that a retry cannot write twice. */
export function createIdempotencyKeys(generateId: () => string) {
    const unconfirmedKeysByScope = new Map<string, string>();

    /** A form needs no `scope`; a scanner passes the scanned code. */
    async function sendWithKey<Result>(send: (idempotencyKey: string) => Promise<Result>, scope = ''): Promise<Result> {
        const unconfirmedKey = unconfirmedKeysByScope.get(scope);
        const idempotencyKey = unconfirmedKey ?? generateId();
        unconfirmedKeysByScope.set(scope, idempotencyKey);
        try {
            const result = await send(idempotencyKey);
            unconfirmedKeysByScope.delete(scope);
            return result;
        } catch (error) {
            if (!(error instanceof ApiError) || error.isResultUnknown) {
                throw error;
            }
            // A retry that the server never processed leaves the earlier attempt's result unknown.
            if (unconfirmedKey && hasErrorCode(error, 'offline', 'rate_limited')) {
                throw new ApiError(error.code, error.details, true);
            }
            unconfirmedKeysByScope.delete(scope);
            throw error;
        }
    }

    return { sendWithKey };
}
