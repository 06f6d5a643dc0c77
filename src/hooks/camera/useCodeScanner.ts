import { useCallback, useEffect, useRef } from 'react';

import type { ScannedCode } from '../../platform/camera';
import { parseQrPayload } from '../../utils/labelCode';

/** Boxes carry the maker's codes beside the label, and the camera may decode those first. */
export const LABEL_TIMEOUT_MS = 1500;
/** A code has left the view when no frame has contained it for this long. */
export const OUT_OF_VIEW_TIMEOUT_MS = 1500;

interface CodeScannerOptions {
    /** Called once. The scanner then stays locked until `resumeScanning`. */
    onScan: (code: ScannedCode) => void;
    /** False reports any code at once, for a scanner that expects no label. */
    waitsForLabel?: boolean;
}

interface ScannerState {
    isLocked: boolean;
    /** A code that is not a label, reported when its timer fires. */
    pending?: { code: ScannedCode; timer: ReturnType<typeof setTimeout> };
    previousPayload?: string;
    ignorePreviousUntil: number;
    ignoreForeignUntil: number;
}

/** Turns the camera's callback for every frame into one `onScan` call. The returned functions are stable. */
export function useCodeScanner({ onScan, waitsForLabel = true }: CodeScannerOptions) {
    // A ref, because further frames arrive before a state update renders.
    const stateRef = useRef<ScannerState>({ isLocked: false, ignorePreviousUntil: 0, ignoreForeignUntil: 0 });
    const onScanRef = useRef(onScan);

    useEffect(() => {
        onScanRef.current = onScan;
    });

    useEffect(() => {
        const state = stateRef.current;
        return () => cancelPendingCode(state);
    }, []);

    const pauseScanning = useCallback(() => {
        stateRef.current.isLocked = true;
        cancelPendingCode(stateRef.current);
    }, []);

    /** The previous code is ignored for as long as it stays in view. */
    const resumeScanning = useCallback(() => {
        stateRef.current.isLocked = false;
        stateRef.current.ignorePreviousUntil = Date.now() + OUT_OF_VIEW_TIMEOUT_MS;
    }, []);

    const handleFrame = useCallback(
        (code: ScannedCode) => {
            const state = stateRef.current;
            const now = Date.now();

            function reportCode(reportedCode: ScannedCode) {
                pauseScanning();
                state.previousPayload = reportedCode.payload;
                onScanRef.current(reportedCode);
            }

            if (state.isLocked) {
                return;
            }
            if (code.payload === state.previousPayload && now < state.ignorePreviousUntil) {
                // The previous box is still in view, so its maker's codes are ignored too.
                state.ignorePreviousUntil = now + OUT_OF_VIEW_TIMEOUT_MS;
                state.ignoreForeignUntil = state.ignorePreviousUntil;
                cancelPendingCode(state);
            } else if (!waitsForLabel || parseQrPayload(code.payload)) {
                reportCode(code);
            } else if (now >= state.ignoreForeignUntil && hasPriority(code, state.pending?.code)) {
                cancelPendingCode(state);
                state.pending = { code, timer: setTimeout(() => reportCode(code), LABEL_TIMEOUT_MS) };
            }
        },
        [pauseScanning, waitsForLabel]
    );

    return { handleFrame, pauseScanning, resumeScanning };
}

function cancelPendingCode(state: ScannerState): void {
    clearTimeout(state.pending?.timer);
    state.pending = undefined;
}

/** A barcode can identify a part, so it replaces a pending foreign QR code. */
function hasPriority(code: ScannedCode, pendingCode: ScannedCode | undefined): boolean {
    return !pendingCode || (code.kind === 'barcode' && pendingCode.kind === 'qr');
}
