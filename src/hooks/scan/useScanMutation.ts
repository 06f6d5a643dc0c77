import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { hasErrorCode } from '../../services/apiError';
import { invalidateResources } from '../../services/queryClient';
import type { ScanRequest } from '../../services/schema.gen';
import { scanCode } from '../../services/wallet.service';
import { useIdempotencyKeys } from '../useIdempotencyKeys';
import { setCachedBalance } from '../wallet/useWalletQuery';

export function useScanMutation() {
    const api = useApiClient();
    const queryClient = useQueryClient();
    const { sendWithKey } = useIdempotencyKeys();

    return useMutation({
        mutationFn: (request: ScanRequest) =>
            sendWithKey((idempotencyKey) => scanCode(api, request, idempotencyKey), JSON.stringify(request)),
        onSuccess: ({ balance }) => setCachedBalance(queryClient, balance),
        onError: (error) => {
            if (hasErrorCode(error, 'suspended')) {
                invalidateResources(queryClient, ['me']);
            }
        },
        meta: { invalidates: ['wallet', 'history', 'leaderboard'] }
    });
}
