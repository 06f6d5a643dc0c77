import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { PrintMode } from '../../printing/escPos';
import type { PaperWidthMm } from '../../printing/paper';
import {
    writePrinterPreferences,
    type PrinterIdentity,
    type PrinterPreferences
} from '../../printing/printerPreferences';
import { openPrinterSession, type PrinterSession } from '../../printing/printerSession';

export type Printer = ReturnType<typeof usePrinter>;

/** The chosen printer, its settings, and its connection, which lasts until the screen closes. */
export function usePrinter(initialPreferences: PrinterPreferences) {
    const { printerTransport } = useDependencies();
    const [preferences, setPreferences] = useState(initialPreferences);
    const [isConnected, setIsConnected] = useState(false);
    const sessionRef = useRef<PrinterSession | null>(null);
    const isMountedRef = useRef(false);
    const { lastPrinter, paperWidthMm, fastModePrinterIds } = preferences;
    const mode: PrintMode = lastPrinter && fastModePrinterIds.includes(lastPrinter.id) ? 'fast' : 'standard';

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
            sessionRef.current?.close();
        };
    }, []);

    function updatePreferences(changes: Partial<PrinterPreferences>) {
        const updatedPreferences = { ...preferences, ...changes };
        setPreferences(updatedPreferences);
        void writePrinterPreferences(updatedPreferences);
    }

    function closeSession() {
        sessionRef.current?.close();
    }

    async function openSession(deviceId: string): Promise<PrinterSession> {
        closeSession();
        const session = await openPrinterSession(printerTransport, deviceId, () => {
            sessionRef.current = null;
            setIsConnected(false);
        });
        sessionRef.current = session;
        setIsConnected(true);
        // A printer accepts one connection, so one that outlived the screen would hide it from other phones.
        if (!isMountedRef.current) {
            session.close();
        }
        return session;
    }

    async function getSession(): Promise<PrinterSession> {
        if (lastPrinter === null) {
            throw new Error('get printer session: lastPrinter is null');
        }
        return sessionRef.current ?? openSession(lastPrinter.id);
    }

    async function selectPrinter({ id, name }: PrinterIdentity) {
        await openSession(id);
        updatePreferences({ lastPrinter: { id, name } });
    }

    function setMode(newMode: PrintMode) {
        const otherIds = fastModePrinterIds.filter((id) => id !== lastPrinter?.id);
        updatePreferences({
            fastModePrinterIds: newMode === 'fast' && lastPrinter ? [...otherIds, lastPrinter.id] : otherIds
        });
    }

    return {
        identity: lastPrinter,
        isConnected,
        paperWidthMm,
        mode,
        getSession,
        closeSession,
        selectPrinter,
        setMode,
        setPaperWidth: (widthMm: PaperWidthMm) => updatePreferences({ paperWidthMm: widthMm })
    };
}
