import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { fetchBatch } from '../../services/batch.service';

export function useBatchQuery(batchId: string) {
    const api = useApiClient();
    return useQuery({ queryKey: ['batches', batchId], queryFn: () => fetchBatch(api, batchId) });
}
