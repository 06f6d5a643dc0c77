import { FakeWebSocket } from '../../../dev/fakes/fakeWebSocket';
import { REQUEST_TIMEOUT_MS } from '../../services/apiClient';
import { subscribeToLiveEvents } from '../../services/liveEvents';

const TRY_AGAIN_LATER = 1013;

function createSubscription() {
    const sockets: FakeWebSocket[] = [];
    const callbacks = { getToken: jest.fn(() => 'first-token'), onEvent: jest.fn(), onTokenRejected: jest.fn() };
    const unsubscribe = subscribeToLiveEvents({
        apiBaseUrl: 'https://api.pinion.test',
        createWebSocket(url) {
            sockets.push(new FakeWebSocket(url));
            return sockets.at(-1) as unknown as WebSocket;
        },
        ...callbacks
    });

    function measureBackoffMs() {
        const closeTime = Date.now();
        sockets.at(-1).close(TRY_AGAIN_LATER);
        jest.advanceTimersToNextTimer();
        return Date.now() - closeTime;
    }

    return { ...callbacks, sockets, unsubscribe, measureBackoffMs };
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
    jest.useRealTimers();
    jest.mocked(Math.random).mockRestore();
});

describe('subscribeToLiveEvents', () => {
    it('sends the token in the first message and not in the URL', () => {
        const { sockets } = createSubscription();

        sockets[0].open();

        expect(sockets[0].url).toBe('wss://api.pinion.test/events');
        expect(sockets[0].sentMessages).toEqual([{ sessionToken: 'first-token' }]);
    });

    it('doubles the backoff up to its maximum', () => {
        const { measureBackoffMs } = createSubscription();

        expect(Array.from({ length: 7 }, measureBackoffMs)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
    });

    it('resets the backoff after the ready event', () => {
        const { sockets, measureBackoffMs } = createSubscription();
        const initialBackoffMs = measureBackoffMs();

        sockets[1].emitEvent({ type: 'ready', topics: [] });

        expect(measureBackoffMs()).toBe(initialBackoffMs);
    });

    it('reconnects with the current token', () => {
        const { sockets, getToken } = createSubscription();
        getToken.mockReturnValue('renewed-token');

        sockets[0].close(TRY_AGAIN_LATER);
        jest.advanceTimersToNextTimer();
        sockets[1].open();

        expect(sockets[1].sentMessages).toEqual([{ sessionToken: 'renewed-token' }]);
    });

    it('replaces a connection whose handshake times out', () => {
        const { sockets } = createSubscription();

        jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
        jest.advanceTimersToNextTimer();

        expect(sockets.map((socket) => socket.isClosed())).toEqual([true, false]);
    });

    it('keeps an idle connection open after the ready event', () => {
        const { sockets } = createSubscription();

        sockets[0].emitEvent({ type: 'ready', topics: [] });
        jest.runAllTimers();

        expect(sockets[0].isClosed()).toBe(false);
    });

    it('does not report the token as rejected after a temporary failure', () => {
        const { sockets, onTokenRejected } = createSubscription();

        sockets[0].close(TRY_AGAIN_LATER);

        expect(onTokenRejected).not.toHaveBeenCalled();
    });

    it('cancels a pending reconnection on unsubscribe', () => {
        const { sockets, unsubscribe } = createSubscription();
        sockets[0].close(TRY_AGAIN_LATER);

        unsubscribe();
        jest.runAllTimers();

        expect(sockets).toHaveLength(1);
    });
});
