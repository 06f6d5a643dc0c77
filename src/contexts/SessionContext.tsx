import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';

import type { Session } from '../services/schema.gen';
import { createSessionStore, type SessionState, type SessionStore } from '../services/sessionStore';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

const SessionStoreContext = createContext<SessionStore | undefined>(undefined);
const SessionStateContext = createContext<SessionState | undefined>(undefined);

export function SessionProvider({ children }: PropsWithChildren) {
    const { tokenStorage } = useDependencies();
    const [store] = useState(() => createSessionStore(tokenStorage));
    const state = useSyncExternalStore(store.subscribe, store.getState);

    useEffect(() => {
        void store.restoreSession();
    }, [store]);

    if (state.status === 'restoring') {
        return null;
    }
    return (
        <SessionStoreContext value={store}>
            <SessionStateContext value={state}>{children}</SessionStateContext>
        </SessionStoreContext>
    );
}

export function useSessionStore(): SessionStore {
    return useRequiredContext(SessionStoreContext, 'SessionStoreContext');
}

export function useSessionState(): SessionState {
    return useRequiredContext(SessionStateContext, 'SessionStateContext');
}

/** For components that are mounted only while a user is signed in. */
export function useSession(): Session {
    const state = useSessionState();
    if (state.status !== 'signedIn') {
        throw new Error(`useSession: session status is ${state.status}, expected signedIn`);
    }
    return state.session;
}
