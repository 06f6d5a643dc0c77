import { queryOptions, useQuery } from '@tanstack/react-query';

import { useApiClient } from '../contexts/ApiContext';
import type { ApiClient } from '../services/apiClient';
import { fetchDistributor } from '../services/settings.service';

function createDistributorQueryOptions(api: ApiClient) {
    return queryOptions({ queryKey: ['distributor'], queryFn: () => fetchDistributor(api) });
}

export function useDistributorQuery() {
    return useQuery(createDistributorQueryOptions(useApiClient()));
}

/** Undefined until the first response. Every list row reads this, so mounting one starts no refetch. */
export function useDistributorTimeZone(): string | undefined {
    const options = createDistributorQueryOptions(useApiClient());
    return useQuery({ ...options, refetchOnMount: false, retryOnMount: false }).data?.timeZone;
}
