import { timeoutManager } from '@tanstack/react-query';

const timers = new Set();

timeoutManager.setTimeoutProvider({
    setTimeout(callback, delayMs) {
        const timer = setTimeout(callback, delayMs);
        timers.add(timer);
        return timer;
    },
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (timer) => clearInterval(timer)
});

/** The persister's throttled write outlives its app by up to a second, and would give its cache to the next app. */
export function cancelQueryTimers() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
}
