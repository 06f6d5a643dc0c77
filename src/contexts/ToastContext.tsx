import { createContext, useCallback, useEffect, useId, useMemo, useState, type PropsWithChildren } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { playHaptic } from '../utils/haptics';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = { success: 3000, danger: 6000 };

interface Toast {
    tone: 'success' | 'danger';
    message: string;
}

interface ToastActions {
    showSuccess: (message: string) => void;
    showError: (message: string) => void;
}

interface ToastState {
    toast: Toast | undefined;
    topHostId: string | undefined;
    registerHost: (hostId: string) => () => void;
}

const ToastActionsContext = createContext<ToastActions | undefined>(undefined);
const ToastStateContext = createContext<ToastState | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren) {
    const [toast, setToast] = useState<Toast>();
    const [hostIds, setHostIds] = useState<string[]>([]);
    useAnnouncement(toast?.message);

    useEffect(() => {
        const timer = toast && setTimeout(() => setToast(undefined), TOAST_DURATION_MS[toast.tone]);
        return () => clearTimeout(timer);
    }, [toast]);

    const actions = useMemo<ToastActions>(
        () => ({
            showSuccess: (message) => {
                playHaptic('success');
                setToast({ tone: 'success', message });
            },
            showError: (message) => {
                playHaptic('error');
                setToast({ tone: 'danger', message });
            }
        }),
        []
    );

    const registerHost = useCallback((hostId: string) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
    }, []);

    return (
        <ToastActionsContext value={actions}>
            <ToastStateContext value={{ toast, topHostId: hostIds.at(-1), registerHost }}>{children}</ToastStateContext>
        </ToastActionsContext>
    );
}

export function useToast(): ToastActions {
    return useRequiredContext(ToastActionsContext, 'ToastActionsContext');
}

/** Returns the current toast to the most recently mounted caller only. */
export function useHostedToast(): Toast | undefined {
    const { toast, topHostId, registerHost } = useRequiredContext(ToastStateContext, 'ToastStateContext');
    const hostId = useId();
    useEffect(() => registerHost(hostId), [registerHost, hostId]);
    return hostId === topHostId ? toast : undefined;
}
