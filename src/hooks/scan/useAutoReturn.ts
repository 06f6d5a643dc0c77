import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useIsForeground } from '../useIsForeground';

export const AUTO_RETURN_DELAY_SECONDS = 4;

/**
 * Calls `onReturn` after a countdown that pauses in the background, and returns the remaining seconds.
 * With a screen reader there is no countdown, because reading the result takes longer, and the value is undefined.
 */
export function useAutoReturn(onReturn: () => void): number | undefined {
    const { isScreenReaderEnabled } = useDependencies();
    const isForeground = useIsForeground();
    const [remainingSeconds, setRemainingSeconds] = useState<number>();
    const finishCountdown = useEffectEvent(onReturn);

    useEffect(() => {
        void isScreenReaderEnabled().then((isEnabled) => {
            if (!isEnabled) {
                setRemainingSeconds(AUTO_RETURN_DELAY_SECONDS);
            }
        });
    }, [isScreenReaderEnabled]);

    useEffect(() => {
        if (remainingSeconds === undefined || !isForeground) {
            return;
        }
        const timer = setTimeout(
            () => (remainingSeconds > 1 ? setRemainingSeconds(remainingSeconds - 1) : finishCountdown()),
            1000
        );
        return () => clearTimeout(timer);
    }, [remainingSeconds, isForeground]);

    return remainingSeconds;
}
