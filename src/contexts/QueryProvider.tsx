import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useIsForeground } from '../hooks/useIsForeground';
import { createQueryClient } from '../services/queryClient';
import { createPersistOptions } from '../services/queryPersistence';
import { useSessionState, useSessionStore } from './SessionContext';

/** Gives each account its own cache. Signing in or out remounts `children`, so no state outlives its account. */
export function QueryProvider({ children }: PropsWithChildren) {
    const state = useSessionState();
    const userId = state.status === 'signedIn' ? state.session.user.id : undefined;
    const isForeground = useIsForeground();

    useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

    return (
        <AccountQueryProvider key={userId} userId={userId}>
            {children}
        </AccountQueryProvider>
    );
}

function AccountQueryProvider({ userId, children }: PropsWithChildren<{ userId: string | undefined }>) {
    const { getSession } = useSessionStore();
    const [queryClient] = useState(createQueryClient);
    const [persistOptions] = useState(() =>
        userId ? createPersistOptions(userId, () => getSession()?.user.id === userId) : undefined
    );

    // Deferred until the persister has unsubscribed: it would otherwise store the emptied cache.
    useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

    if (!persistOptions) {
        return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
    }
    return (
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            {children}
        </PersistQueryClientProvider>
    );
}
