import { REQUEST_TIMEOUT_MS } from './apiClient';
import type { LiveAuthentication, LiveEvent } from './schema.gen';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface LiveEventOptions {
    apiBaseUrl: string;
    createWebSocket: (url: string) => WebSocket;
    /** Called for each connection, so that a renewed token does not need a new subscription. */
    getToken: () => string;
    onEvent: (event: LiveEvent) => void;
    onTokenRejected: (token: string) => void;
}

/** Keeps a WebSocket to `/events` open, reconnecting with backoff, until the returned function is called. */
export function subscribeToLiveEvents(options: LiveEventOptions): () => void {
    const { apiBaseUrl, createWebSocket, getToken, onEvent, onTokenRejected } = options;
    let socket: WebSocket;
    /** The timeout of the handshake, or the backoff before the next connection. */
    let timer: ReturnType<typeof setTimeout>;
    let failureCount = 0;

    function openSocket() {
        const authentication: LiveAuthentication = { sessionToken: getToken() };
        timer = setTimeout(scheduleReconnect, REQUEST_TIMEOUT_MS);
        socket = createWebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/events`);
        socket.onopen = () => socket.send(JSON.stringify(authentication));
        socket.onmessage = ({ data }) => {
            clearTimeout(timer);
            failureCount = 0;
            onEvent(JSON.parse(String(data)) as LiveEvent);
        };
        socket.onclose = ({ code }) => {
            // Reconnect after a rejection too: this phone's own PIN change revokes the token and issues a new one.
            scheduleReconnect();
            if (code === UNAUTHORIZED_CLOSE_CODE) {
                onTokenRejected(authentication.sessionToken);
            }
        };
    }

    function closeSocket() {
        clearTimeout(timer);
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
    }

    function scheduleReconnect() {
        closeSocket();
        timer = setTimeout(openSocket, getBackoffMs(failureCount++));
    }

    openSocket();
    return closeSocket;
}

/** The jitter spreads the reconnections of all phones after a server restart. */
function getBackoffMs(failureCount: number): number {
    const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    return (maxDelayMs * (1 + Math.random())) / 2;
}
