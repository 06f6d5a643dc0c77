import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import type { ApiClient } from '../../services/apiClient';
import type { HistoryItem, HistoryType } from '../../services/schema.gen';
import { fetchHistory } from '../../services/wallet.service';
import { usePagedQuery } from '../usePagedQuery';

export const historyTypes: readonly HistoryType[] = ['scans', 'claims'];

const RECENT_ITEM_COUNT = 5;

export function useHistoryQuery(type: HistoryType) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['history', type],
        fetchPage: ({ cursor }) => fetchHistory(api, { type, cursor })
    });
}

/** The latest items of both lists, so that a lower balance always has its claim beside it. */
export function useRecentActivityQuery() {
    const api = useApiClient();
    return useQuery({
        queryKey: ['history', 'recent'],
        queryFn: () => fetchRecentActivity(api),
        subscribed: useIsFocused()
    });
}

async function fetchRecentActivity(api: ApiClient): Promise<HistoryItem[]> {
    const pages = await Promise.all(historyTypes.map((type) => fetchHistory(api, { type, limit: RECENT_ITEM_COUNT })));
    return pages
        .flatMap((page) => page.items)
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
        .slice(0, RECENT_ITEM_COUNT);
}
