import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from './pagination';

/** Rewrites each loaded page of the paged lists under `queryKey`, so that a write shows even if the refetch is slow. */
export function updateCachedLists<Item>(
    queryClient: QueryClient,
    queryKey: QueryKey,
    updateItems: (items: Item[]) => Item[]
): void {
    queryClient.setQueriesData<InfiniteData<Page<Item>>>(
        { queryKey },
        (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) }
    );
}

export function removeFromCachedLists(queryClient: QueryClient, queryKey: QueryKey, id: string): void {
    updateCachedLists<{ id: string }>(queryClient, queryKey, (items) => items.filter((item) => item.id !== id));
}
