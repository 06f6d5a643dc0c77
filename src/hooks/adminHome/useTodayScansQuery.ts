import { useApiClient } from '../../contexts/ApiContext';
import { fetchTodayScans } from '../../services/summary.service';
import { usePagedQuery } from '../usePagedQuery';
import { SCAN_POLL_INTERVAL_MS } from './useSummaryQuery';

export function useTodayScansQuery(searchQuery: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['scans'],
        fetchPage: (pageRequest) => fetchTodayScans(api, pageRequest),
        searchQuery,
        refetchIntervalMs: SCAN_POLL_INTERVAL_MS
    });
}
