import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useApiClient } from '../../contexts/ApiContext';
import type { Claim } from '../../services/schema.gen';
import { createClaim } from '../../services/wallet.service';
import { playHaptic } from '../../utils/haptics';
import { useIdempotencyKeys } from '../useIdempotencyKeys';
import { usePendingWriteGuard } from '../wallet/usePendingWriteGuard';
import { setCachedBalance } from '../wallet/useWalletQuery';

/** Holds its own `remainingBalance`, because the wallet may refresh to the lower balance before the response arrives. */
export interface ClaimDraft {
    points: number;
    remainingBalance: number;
}

type ClaimStep =
    | { name: 'editing'; draft?: ClaimDraft }
    | { name: 'confirming'; draft: ClaimDraft }
    | { name: 'failed'; draft: ClaimDraft; error: unknown }
    | { name: 'sent'; claim: Claim };

/** The state of the Redeem screen. */
export function useClaimFlow() {
    const api = useApiClient();
    const queryClient = useQueryClient();
    const { sendWithKey } = useIdempotencyKeys();
    const [step, setStep] = useState<ClaimStep>({ name: 'editing' });
    const claimMutation = useMutation({
        mutationFn: ({ points }: ClaimDraft) =>
            sendWithKey((idempotencyKey) => createClaim(api, points, idempotencyKey)),
        onSuccess: (_claim, { remainingBalance }) => setCachedBalance(queryClient, remainingBalance),
        // A refusal can mean that the account was suspended or the minimum was raised.
        meta: { invalidates: ['wallet', 'history', 'me', 'distributor'] }
    });
    usePendingWriteGuard(claimMutation.isPending);

    async function submitClaim(draft: ClaimDraft) {
        try {
            setStep({ name: 'sent', claim: await claimMutation.mutateAsync(draft) });
            playHaptic('success');
        } catch (error) {
            setStep({ name: 'failed', draft, error });
            playHaptic('error');
        }
    }

    return {
        step,
        editClaim: (draft: ClaimDraft) => setStep({ name: 'editing', draft }),
        reviewClaim: (draft: ClaimDraft) => setStep({ name: 'confirming', draft }),
        submitClaim
    };
}
