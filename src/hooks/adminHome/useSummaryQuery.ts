import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchSummary } from '../../services/summary.service';

/** The server sends no live event for a scan, so a visible screen polls for them. */
export const SCAN_POLL_INTERVAL_MS = 15_000;

function createSummaryQueryOptions(api: ApiClient) {
    return queryOptions({ queryKey: ['summary'], queryFn: () => fetchSummary(api) });
}

export function useSummaryQuery() {
    return useQuery(createSummaryQueryOptions(useApiClient()));
}

export function usePolledSummaryQuery() {
    const options = createSummaryQueryOptions(useApiClient());
    return useQuery({ ...options, subscribed: useIsFocused(), refetchInterval: SCAN_POLL_INTERVAL_MS });
}
