import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { fetchSummary } from '../../services/summary.service';

export function useSummaryQuery() {
    const api = useApiClient();
    return useQuery({ queryKey: ['summary'], queryFn: () => fetchSummary(api) });
}
