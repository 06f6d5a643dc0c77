import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

import { createApiClient, type ApiClient } from '../services/apiClient';
import { useDependencies } from './DependenciesContext';
import { useSessionStore } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const ApiClientContext = createContext<ApiClient | undefined>(undefined);
const IsOfflineContext = createContext(false);

export function ApiProvider({ children }: PropsWithChildren) {
    const { apiBaseUrl, fetch, networkMonitor } = useDependencies();
    const sessionStore = useSessionStore();
    const [hasNetwork, setHasNetwork] = useState(true);
    const [isServerReachable, setIsServerReachable] = useState(true);

    const [apiClient] = useState(() =>
        createApiClient({
            baseUrl: apiBaseUrl,
            fetch,
            getToken: () => sessionStore.getSession()?.sessionToken,
            isOnline: () => onlineManager.isOnline(),
            onTokenRejected: (token) => void sessionStore.handleRejectedToken(token),
            onReachabilityChange: setIsServerReachable
        })
    );

    useEffect(
        () =>
            networkMonitor.subscribe((isOnline) => {
                onlineManager.setOnline(isOnline);
                setHasNetwork(isOnline);
            }),
        [networkMonitor]
    );

    return (
        <ApiClientContext value={apiClient}>
            <IsOfflineContext value={!hasNetwork || !isServerReachable}>{children}</IsOfflineContext>
        </ApiClientContext>
    );
}

export function useApiClient(): ApiClient {
    return useRequiredContext(ApiClientContext, 'ApiClientContext');
}

/** True while the phone has no network, or the server failed to answer the latest request. */
export function useIsOffline(): boolean {
    return useContext(IsOfflineContext);
}
