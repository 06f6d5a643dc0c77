import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useSession, useSessionStore } from '../../contexts/SessionContext';
import { subscribeToLiveEvents } from '../../services/liveEvents';
import { invalidateResources, type Resource } from '../../services/queryClient';
import type { Topic } from '../../services/schema.gen';
import { useIsForeground } from '../useIsForeground';
import { useHasNetwork } from './useHasNetwork';

const resourcesByTopic: Record<Topic, Resource[]> = {
    account: ['me'],
    claims: ['claims', 'summary'],
    fraud_alerts: ['fraudAlerts', 'claims', 'mechanics', 'summary'],
    mechanics: ['mechanics', 'claims', 'summary'],
    notifications: ['notifications'],
    referrals: ['referrals'],
    settings: ['distributor', 'settings'],
    wallet: ['wallet', 'history', 'leaderboard']
};

const allTopics = Object.keys(resourcesByTopic) as Topic[];

/** Refetches the data that the server reports as changed, over the WebSocket or by push. */
export function useLiveUpdates(): void {
    const { apiBaseUrl, createWebSocket, pushService } = useDependencies();
    const { sessionToken } = useSession();
    const { handleRejectedToken } = useSessionStore();
    const queryClient = useQueryClient();
    const isForeground = useIsForeground();
    const hasNetwork = useHasNetwork();

    const getToken = useEffectEvent(() => sessionToken);
    const refetchTopics = useEffectEvent((topics: Topic[]) => {
        // A newer server can send a topic that this version does not have.
        const knownTopics = allTopics.filter((topic) => topics.includes(topic));
        invalidateResources(queryClient, [...new Set(knownTopics.flatMap((topic) => resourcesByTopic[topic]))]);
    });

    // A push message carries only text, so it does not name what changed.
    useEffect(() => pushService.onMessage(() => refetchTopics(allTopics)), [pushService]);

    useEffect(() => {
        if (!isForeground || !hasNetwork) {
            return undefined;
        }
        return subscribeToLiveEvents({
            apiBaseUrl,
            createWebSocket,
            getToken: () => getToken(),
            // `ready` starts each connection, and the server does not replay the events before it.
            onEvent: ({ type, topics }) => refetchTopics(type === 'ready' ? allTopics : topics),
            onTokenRejected: (token) => void handleRejectedToken(token)
        });
    }, [isForeground, hasNetwork, apiBaseUrl, createWebSocket, handleRejectedToken]);
}
