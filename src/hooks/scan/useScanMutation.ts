import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { hasErrorCode } from '../../services/apiError';
import { invalidateResources } from '../../services/queryClient';
import type { ScanRequest, Wallet } from '../../services/schema.gen';
import { scanCode } from '../../services/wallet.service';
import { useIdempotencyKeys } from '../useIdempotencyKeys';

export function useScanMutation() {
    const api = useApiClient();
    const queryClient = useQueryClient();
    const { sendWithKey } = useIdempotencyKeys();

    return useMutation({
        mutationFn: (request: ScanRequest) =>
            sendWithKey((idempotencyKey) => scanCode(api, request, idempotencyKey), JSON.stringify(request)),
        // Home must show the confirmed balance even when the refetch of the wallet is slow or fails.
        onSuccess: ({ balance }) => {
            queryClient.setQueryData<Wallet>(['wallet'], (wallet) => wallet && { ...wallet, balance });
        },
        onError: (error) => {
            if (hasErrorCode(error, 'suspended')) {
                invalidateResources(queryClient, ['me']);
            }
        },
        meta: { invalidates: ['wallet', 'history', 'leaderboard'] }
    });
}
