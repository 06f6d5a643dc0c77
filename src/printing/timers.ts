/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
        const timer = setTimeout(finishSleep, signal?.aborted ? 0 : durationMs);
        signal?.addEventListener('abort', finishSleep);

        function finishSleep() {
            clearTimeout(timer);
            signal?.removeEventListener('abort', finishSleep);
            resolve();
        }
    });
}

/** Settles as `promise` does, or resolves to null after `timeoutMs`. */
export async function raceTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T | null> {
    const timeoutController = new AbortController();
    try {
        return await Promise.race([promise, sleep(timeoutMs, timeoutController.signal).then(() => null)]);
    } finally {
        timeoutController.abort();
    }
}
