import { MutationCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isConnectionError } from './apiError';

const STALE_TIME_MS = 15_000;
const RECOVERY_INTERVAL_MS = 15_000;
const TRANSIENT_GC_TIME_MS = 5 * 60_000;

/** The first element of every query key. Mutations and live events invalidate whole resources. */
export type Resource =
    | 'batches'
    | 'claims'
    | 'codes'
    | 'distributor'
    | 'fraudAlerts'
    | 'history'
    | 'leaderboard'
    | 'me'
    | 'mechanics'
    | 'notifications'
    | 'parts'
    | 'printSetup'
    | 'referrals'
    | 'reports'
    | 'scans'
    | 'settings'
    | 'summary'
    | 'wallet';

declare module '@tanstack/react-query' {
    interface Register {
        queryKey: readonly [Resource, ...unknown[]];
        queryMeta: { isTransient?: boolean };
        mutationMeta: { invalidates?: readonly Resource[] };
    }
}

/** Options for a query that must stay out of the persisted cache: searches, and anything with unclaimed codes. */
export const transientQueryOptions = { meta: { isTransient: true }, gcTime: TRANSIENT_GC_TIME_MS };

export function invalidateResources(queryClient: QueryClient, resources: readonly Resource[]): void {
    for (const resource of resources) {
        const queryKey = [resource] as const;
        // Invalidation restarts a refetch but not a first fetch, whose response may predate the change.
        void queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
        void queryClient.invalidateQueries({ queryKey });
    }
}

export function createQueryClient(): QueryClient {
    return new QueryClient({
        mutationCache: new MutationCache({
            // Failures invalidate too: a conflict or an unknown result means that the cached data may be out of date.
            onSettled: (_data, _error, _variables, _onMutateResult, _mutation, { client, meta }) =>
                invalidateResources(client, meta?.invalidates ?? [])
        }),
        defaultOptions: {
            queries: {
                networkMode: 'offlineFirst',
                staleTime: STALE_TIME_MS,
                gcTime: Infinity,
                retry: false,
                refetchOnReconnect: 'always',
                refetchInterval: ({ state }) => isTemporaryError(state.error) && RECOVERY_INTERVAL_MS
            },
            // The default network mode would queue an offline write and send it later. `gcTime` drops submitted PINs.
            mutations: { networkMode: 'always', gcTime: 0 }
        }
    });
}

function isTemporaryError(error: unknown): boolean {
    return isConnectionError(error) || hasErrorCode(error, 'unavailable', 'internal_error');
}
