import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { createBatch, fetchBatches, fetchCodes, voidBatch, voidCode } from '../../services/batch.service';
import type { CodeStatus, CreateBatchRequest } from '../../services/schema.gen';
import { useIdempotencyKeys } from '../useIdempotencyKeys';
import { usePagedQuery } from '../usePagedQuery';

const voidMeta = { invalidates: ['batches', 'codes'] } as const;

export function useBatchesQuery(searchQuery: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['batches'],
        fetchPage: (pageRequest) => fetchBatches(api, pageRequest),
        searchQuery
    });
}

export function useCodesQuery(batchId: string, status: CodeStatus | undefined, searchQuery: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['codes', batchId, { status }],
        fetchPage: (pageRequest) => fetchCodes(api, batchId, { status, ...pageRequest }),
        searchQuery,
        isSecret: true
    });
}

export function useCreateBatchMutation() {
    const api = useApiClient();
    const { sendWithKey } = useIdempotencyKeys();
    return useMutation({
        mutationFn: (request: CreateBatchRequest) =>
            sendWithKey((idempotencyKey) => createBatch(api, request, idempotencyKey)),
        meta: { invalidates: ['batches', 'summary'] }
    });
}

export function useVoidBatchMutation(batchId: string) {
    const api = useApiClient();
    return useMutation({ mutationFn: () => voidBatch(api, batchId), meta: voidMeta });
}

export function useVoidCodeMutation(codeId: string) {
    const api = useApiClient();
    return useMutation({ mutationFn: () => voidCode(api, codeId), meta: voidMeta });
}
