import { mechanicUser } from '../../../dev/api/fixtures/accounts';
import { wallet } from '../../../dev/api/fixtures/ledger';
import { createInMemoryApi } from '../../../dev/api/inMemoryApi';
import { loseResponse, neverRespond, replyWithError } from '../../../dev/api/replies';
import { createApiClient, readData, REQUEST_TIMEOUT_MS } from '../../services/apiClient';

function setUpClient(replies = {}, options = {}) {
    const server = createInMemoryApi({ user: mechanicUser, replies });
    const onTokenRejected = jest.fn();
    const api = createApiClient({
        baseUrl: 'https://api.pinion.test',
        fetch: server.fetch,
        getToken: () => 'session-token',
        isOnline: () => true,
        onTokenRejected,
        onReachabilityChange: jest.fn(),
        ...options
    });
    return { api, server, onTokenRejected, createClaim: () => api.POST('/claims', { body: { points: 500 } }) };
}

afterEach(() => jest.useRealTimers());

it('returns the response body', async () => {
    const { api } = setUpClient();

    expect(await readData(api.GET('/wallet'))).toEqual(wallet);
});

it('sends the session token as a bearer token', async () => {
    const { api, server } = setUpClient();

    await api.GET('/wallet');

    expect(server.getRequests('GET /wallet')[0].headers.authorization).toBe('Bearer session-token');
});

it('rejects with the code and details of a refusal', async () => {
    const fieldErrors = { points: 'below_minimum' };
    const { createClaim } = setUpClient({ 'POST /claims': replyWithError(400, 'validation_failed', { fieldErrors }) });

    await expect(createClaim()).rejects.toMatchObject({
        code: 'validation_failed',
        details: { fieldErrors },
        isResultUnknown: false
    });
});

it('sends no write while the phone is offline', async () => {
    const { server, createClaim } = setUpClient({}, { isOnline: () => false });

    await expect(createClaim()).rejects.toMatchObject({ code: 'offline', isResultUnknown: false });
    expect(server.getRequests('POST /claims')).toHaveLength(0);
});

it('aborts a request after the timeout', async () => {
    jest.useFakeTimers();
    const { createClaim } = setUpClient({ 'POST /claims': neverRespond });

    const error = createClaim().catch((cause) => cause);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await error).toMatchObject({ code: 'timeout', isResultUnknown: true });
});

it.each([
    ['a lost response', loseResponse, 'unreachable'],
    [
        'a truncated body',
        () => new Response('{"id":', { headers: { 'Content-Type': 'application/json' } }),
        'unreachable'
    ],
    ['a server error', replyWithError(500, 'internal_error'), 'internal_error'],
    ['an HTML page from a proxy', () => new Response('<h1>Bad Gateway</h1>', { status: 502 }), 'unavailable']
])('reports an unknown result for a write after %s', async (_description, reply, expectedCode) => {
    const { createClaim } = setUpClient({ 'POST /claims': reply });

    await expect(createClaim()).rejects.toMatchObject({ code: expectedCode, isResultUnknown: true });
});

it('reports which token the server rejected', async () => {
    const { api, onTokenRejected } = setUpClient({ 'GET /wallet': replyWithError(401, 'unauthorized') });

    await expect(api.GET('/wallet')).rejects.toMatchObject({ code: 'unauthorized' });
    expect(onTokenRejected).toHaveBeenCalledWith('session-token');
});
