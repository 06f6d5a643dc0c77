import { useMutation, useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { createPart, fetchPart, fetchParts, updatePart } from '../../services/part.service';
import { transientQueryOptions } from '../../services/queryClient';
import type { CreatePartRequest } from '../../services/schema.gen';
import { usePagedQuery } from '../usePagedQuery';

export function usePartsQuery(searchQuery: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['parts'],
        fetchPage: (pageRequest) => fetchParts(api, pageRequest),
        searchQuery
    });
}

/** Never served from the cache: a form that started from stale values would save them again. */
export function useEditablePartQuery(partId: string) {
    const api = useApiClient();
    return useQuery({
        queryKey: ['parts', partId],
        queryFn: () => fetchPart(api, partId),
        ...transientQueryOptions,
        gcTime: 0
    });
}

/** Updates the part that has `partId`, or creates one when `partId` is undefined. */
export function useSavePartMutation(partId: string | undefined) {
    const api = useApiClient();
    return useMutation({
        mutationFn: (fields: CreatePartRequest) => (partId ? updatePart(api, partId, fields) : createPart(api, fields)),
        meta: { invalidates: ['parts', 'batches', 'reports'] }
    });
}
