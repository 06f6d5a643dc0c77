import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { correctPrintedCount, uploadUnsentProgress } from '../../services/print.service';

// Mutations of one scope run in order, so an earlier count cannot reach the server after a correction.
const SCOPE = { id: 'printProgress' };
const UPLOAD_KEY = ['uploadPrintProgress'];

export function useProgressUpload() {
    const api = useApiClient();
    const queryClient = useQueryClient();
    const options = { scope: SCOPE, mutationKey: UPLOAD_KEY, mutationFn: () => uploadUnsentProgress(api) };
    const intermediateUpload = useMutation(options);
    const finalUpload = useMutation({ ...options, meta: { invalidates: ['batches'] } });

    return {
        /** For use after each label: it refetches nothing, and is skipped while a slow upload is pending. */
        uploadIntermediateProgress() {
            if (queryClient.isMutating({ mutationKey: UPLOAD_KEY }) === 0) {
                intermediateUpload.mutate();
            }
        },
        uploadFinalProgress: finalUpload.mutate
    };
}

export function useCorrectionMutation(batchId: string) {
    const api = useApiClient();
    const queryClient = useQueryClient();
    return useMutation({
        scope: SCOPE,
        mutationFn: (printedCount: number) => correctPrintedCount(api, batchId, printedCount),
        // The screen shows the greater of two counts, so the old one must not wait for a refetch that may fail.
        onSuccess: (batch) => queryClient.setQueryData(['batches', batchId], batch),
        meta: { invalidates: ['batches'] }
    });
}
