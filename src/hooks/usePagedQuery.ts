import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import type { Page, PageRequest } from '../services/pagination';
import { transientQueryOptions } from '../services/queryClient';

interface PagedQueryOptions<Item> {
    /** Without the search query, which this hook appends. */
    queryKey: QueryKey;
    fetchPage: (request: PageRequest) => Promise<Page<Item>>;
    searchQuery?: string;
    /** Keeps the list out of the persisted cache. Search results always stay out. */
    isSecret?: boolean;
    refetchIntervalMs?: number;
}

/** The query behind a `PagedList`: `data` is the items of all loaded pages. It refetches only on a focused screen. */
export function usePagedQuery<Item>({
    queryKey,
    fetchPage,
    searchQuery = '',
    isSecret = false,
    refetchIntervalMs
}: PagedQueryOptions<Item>) {
    const isFocused = useIsFocused();
    return useInfiniteQuery({
        queryKey: [...queryKey, { searchQuery }],
        queryFn: ({ pageParam }) =>
            fetchPage({ cursor: pageParam || undefined, searchQuery: searchQuery || undefined }),
        initialPageParam: '',
        getNextPageParam: (page) => page.nextCursor,
        select: flattenPages<Item>,
        subscribed: isFocused,
        ...(refetchIntervalMs !== undefined && { refetchInterval: refetchIntervalMs }),
        ...((isSecret || searchQuery !== '') && transientQueryOptions)
    });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
    return pages.flatMap((page) => page.items);
}
