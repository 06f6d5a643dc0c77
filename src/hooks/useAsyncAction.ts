import { useRef, useState } from 'react';

/** Runs `action` with its progress and error as state. A call during a run is ignored, even before the next render. */
export function useAsyncAction(action: () => unknown) {
    const isRunningRef = useRef(false);
    const [state, setState] = useState<{ isRunning: boolean; error: unknown }>({ isRunning: false, error: null });

    async function runExclusively() {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setState({ isRunning: true, error: null });
        try {
            await action();
            setState({ isRunning: false, error: null });
        } catch (error) {
            setState({ isRunning: false, error });
        } finally {
            isRunningRef.current = false;
        }
    }

    return { ...state, runAction: () => void runExclusively() };
}
