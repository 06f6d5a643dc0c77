/** Runs Jest's fake timers until none is pending, then settles as `promise` does. */
export async function settleWithTimers<T>(promise: Promise<T>): Promise<T> {
    await Promise.allSettled([promise, jest.runAllTimersAsync()]);
    return promise;
}
