import type { LiveEvent } from '../../src/services/schema.gen';

const READY_STATES = { connecting: 0, open: 1, closed: 3 };
const NORMAL_CLOSURE = 1000;

type EventType = 'open' | 'message' | 'close';
type Listener = (event: object) => void;

/** The client's end of `/events`. It stays in the connecting state until a test calls `open`. */
export class FakeWebSocket {
    readyState = READY_STATES.connecting;
    onopen: Listener | null = null;
    onmessage: Listener | null = null;
    onclose: Listener | null = null;
    /** The parsed messages that the app sent. */
    readonly sentMessages: unknown[] = [];

    constructor(readonly url: string) {}

    send(message: string) {
        this.sentMessages.push(JSON.parse(message));
    }

    open() {
        this.readyState = READY_STATES.open;
        this.dispatch('open', {});
    }

    emitEvent(event: LiveEvent) {
        this.dispatch('message', { data: JSON.stringify(event) });
    }

    close(code = NORMAL_CLOSURE) {
        if (!this.isClosed()) {
            this.readyState = READY_STATES.closed;
            this.dispatch('close', { code });
        }
    }

    isClosed() {
        return this.readyState === READY_STATES.closed;
    }

    private dispatch(type: EventType, fields: object) {
        this[`on${type}`]?.({ type, ...fields });
    }
}
