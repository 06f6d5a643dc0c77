import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { fetchLabels } from '../../services/print.service';
import { transientQueryOptions } from '../../services/queryClient';

/** Loads the first unclaimed label from `fromLabelIndex`, or null when there is none. */
export function useNextLabelQuery(batchId: string, fromLabelIndex: number, isEnabled: boolean) {
    const api = useApiClient();
    return useQuery({
        ...transientQueryOptions,
        queryKey: ['codes', batchId, 'nextLabel', fromLabelIndex],
        queryFn: async () => (await fetchLabels(api, batchId, { fromLabelIndex, limit: 1 }))[0] ?? null,
        enabled: isEnabled,
        // The key changes with every printed label.
        gcTime: 0
    });
}
