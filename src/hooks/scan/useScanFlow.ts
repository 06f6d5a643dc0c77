import { useState } from 'react';

import { hasErrorCode } from '../../services/apiError';
import type { ScanRequest, ScanResult } from '../../services/schema.gen';
import { playHaptic } from '../../utils/haptics';
import { parseQrPayload } from '../../utils/labelCode';
import { useCodeScanner } from '../camera/useCodeScanner';
import { usePendingWriteGuard } from '../wallet/usePendingWriteGuard';
import { useScanMutation } from './useScanMutation';

export interface ScanFailure {
    request: ScanRequest;
    error: unknown;
}

/** The state of the Scan screen, from a camera frame or a typed code to its result. */
export function useScanFlow() {
    const scanMutation = useScanMutation();
    usePendingWriteGuard(scanMutation.isPending);
    // Kept apart from the mutation's state, which a retry resets: the failure stays visible during its retry.
    const [outcome, setOutcome] = useState<{ result?: ScanResult; failure?: ScanFailure }>({});
    const [isTyping, setIsTyping] = useState(false);
    const { handleFrame, pauseScanning, resumeScanning } = useCodeScanner({
        onScan: ({ payload }) => {
            const token = parseQrPayload(payload);
            playHaptic('selection');
            void submitCode(token ? { token } : { payload });
        }
    });

    /** Rejects only for an unknown typed code, which stays in its sheet to be corrected. */
    async function submitCode(request: ScanRequest) {
        try {
            setOutcome({ result: await scanMutation.mutateAsync(request) });
            playHaptic('success');
        } catch (error) {
            if (isTyping && hasErrorCode(error, 'unknown')) {
                throw error;
            }
            setOutcome({ failure: { request, error } });
            playHaptic('error');
        }
        setIsTyping(false);
    }

    function startTyping() {
        pauseScanning();
        setIsTyping(true);
    }

    function returnToCamera() {
        setOutcome({});
        setIsTyping(false);
        resumeScanning();
    }

    return {
        ...outcome,
        isChecking: scanMutation.isPending,
        isTyping,
        handleFrame,
        submitCode,
        startTyping,
        returnToCamera
    };
}
