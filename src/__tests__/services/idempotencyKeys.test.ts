import { randomUUID } from 'node:crypto';

import { ApiError } from '../../services/apiError';
import { createIdempotencyKeys } from '../../services/idempotencyKeys';

const lostResponse = new ApiError('unreachable', { message: 'lost response' }, true);
const offline = new ApiError('offline', { message: 'not sent' });
const rateLimited = new ApiError('rate_limited', { message: 'rate limit exceeded' });
const refusal = new ApiError('insufficient_balance', { message: 'balance too low' });
const success = undefined;

/** Sends one request for each outcome and returns the number of distinct keys. */
async function countKeys(outcomes, getScope = (_index) => '') {
    const { sendWithKey } = createIdempotencyKeys(randomUUID);
    const keys = new Set();
    for (const [index, error] of outcomes.entries()) {
        const sendRequest = (key) => {
            keys.add(key);
            return error ? Promise.reject(error) : Promise.resolve();
        };
        await Promise.allSettled([sendWithKey(sendRequest, getScope(index))]);
    }
    return keys.size;
}

it('reuses the key after an unknown result', async () => {
    expect(await countKeys([lostResponse, success])).toBe(1);
});

it.each([offline, rateLimited])('keeps the key through a retry that fails with $code', async (error) => {
    expect(await countKeys([lostResponse, error, success])).toBe(1);
});

it('generates a new key after a success', async () => {
    expect(await countKeys([success, success])).toBe(2);
});

it('generates a new key after a refusal', async () => {
    expect(await countKeys([refusal, success])).toBe(2);
});

it('keeps one key for each scope', async () => {
    expect(await countKeys([lostResponse, lostResponse, success, success], (index) => `code-${index % 2}`)).toBe(2);
});

it('still reports an unknown result when the retry is not sent', async () => {
    const { sendWithKey } = createIdempotencyKeys(randomUUID);
    await Promise.allSettled([sendWithKey(() => Promise.reject(lostResponse))]);

    await expect(sendWithKey(() => Promise.reject(offline))).rejects.toMatchObject({ isResultUnknown: true });
});
