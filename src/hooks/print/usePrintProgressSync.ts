import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readUnsentProgress } from '../../printing/unsentProgress';
import { useProgressUpload } from './useProgressMutations';

const RETRY_INTERVAL_MS = 30_000;

/** Sends print progress that is still only on the phone: at start-up, on reconnection, and periodically. */
export function usePrintProgressSync(): void {
    const { uploadFinalProgress } = useProgressUpload();

    useEffect(() => {
        async function uploadIfNeeded() {
            if (onlineManager.isOnline() && Object.keys(await readUnsentProgress()).length > 0) {
                uploadFinalProgress();
            }
        }

        void uploadIfNeeded();
        const timer = setInterval(() => void uploadIfNeeded(), RETRY_INTERVAL_MS);
        const unsubscribe = onlineManager.subscribe(() => void uploadIfNeeded());
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [uploadFinalProgress]);
}
