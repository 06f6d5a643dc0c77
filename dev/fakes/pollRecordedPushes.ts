import type { PushMessage } from '../../src/platform/pushService';

const POLL_INTERVAL_MS = 1000;

interface RecordedPush extends PushMessage {
    id: number;
}

/** Delivers the pushes that the dev server records for `pushToken`. Returns the function that stops polling. */
export function pollRecordedPushes(apiBaseUrl: string, pushToken: string, onMessage: (message: PushMessage) => void) {
    const controller = new AbortController();
    let lastPushId = 0;
    let timer = setTimeout(pollOnce, POLL_INTERVAL_MS);

    async function fetchPushes(): Promise<RecordedPush[]> {
        const query = new URLSearchParams({ pushToken, afterId: String(lastPushId) });
        const response = await fetch(`${apiBaseUrl}/dev/pushes?${query}`, { signal: controller.signal });
        return response.ok ? (await response.json()).items : [];
    }

    async function pollOnce() {
        // An unreachable server delays delivery, as it does with a real push service.
        const pushes = await fetchPushes().catch(() => []);
        if (controller.signal.aborted) {
            return;
        }
        for (const { id, title, body } of pushes) {
            lastPushId = id;
            onMessage({ title, body });
        }
        timer = setTimeout(pollOnce, POLL_INTERVAL_MS);
    }

    return () => {
        controller.abort();
        clearTimeout(timer);
    };
}
