import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

/** Increment when a cached response changes shape: a cache of another version is discarded and refetched. */
const CACHE_VERSION = '1';

/** `isSignedIn` stops a throttled write from recreating the cache after `deletePersistedQueries`. */
export function createPersistOptions(
    userId: string,
    isSignedIn: () => boolean
): Omit<PersistQueryClientOptions, 'queryClient'> {
    return {
        persister: createAsyncStoragePersister({
            key: getStorageKey(userId),
            serialize: serializeClient,
            storage: {
                getItem: (key) => AsyncStorage.getItem(key),
                setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
                removeItem: (key) => AsyncStorage.removeItem(key)
            }
        }),
        buster: CACHE_VERSION,
        maxAge: Infinity,
        dehydrateOptions: {
            shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
            shouldDehydrateMutation: () => false,
            serializeData: keepFirstPage
        }
    };
}

export function deletePersistedQueries(userId: string): Promise<void> {
    return AsyncStorage.removeItem(getStorageKey(userId));
}

function getStorageKey(userId: string): string {
    return `queries:${userId}`;
}

/** Stores every query as successful and invalidated, so that a restored query shows its data and then refetches. */
function serializeClient(client: PersistedClient): string {
    const queries = client.clientState.queries.map((query) => ({
        ...query,
        state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true }
    }));
    return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

function keepFirstPage(data: unknown): unknown {
    return isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
    return typeof data === 'object' && data !== null && 'pages' in data;
}
