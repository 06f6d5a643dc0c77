import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApiClient } from '../../contexts/ApiContext';
import type { Claim } from '../../services/schema.gen';
import { createClaim } from '../../services/wallet.service';
import { playHaptic } from '../../utils/haptics';
import { useIdempotencyKeys } from '../useIdempotencyKeys';
import { usePendingWriteGuard } from '../wallet/usePendingWriteGuard';

/** The steps after `editing` hold their own figures: the wallet may refresh to the lower balance at any moment. */
type ClaimStep =
    | { name: 'editing'; points?: number }
    | { name: 'confirming'; points: number; remainingBalance: number }
    | { name: 'failed'; points: number; error: unknown }
    | { name: 'sent'; claim: Claim };

/** The state of the Redeem screen. */
export function useClaimFlow() {
    const api = useApiClient();
    const { sendWithKey } = useIdempotencyKeys();
    const [step, setStep] = useState<ClaimStep>({ name: 'editing' });
    const claimMutation = useMutation({
        mutationFn: (points: number) => sendWithKey((idempotencyKey) => createClaim(api, points, idempotencyKey)),
        // A refusal can mean that the account was suspended or the minimum was raised.
        meta: { invalidates: ['wallet', 'history', 'me', 'distributor'] }
    });
    usePendingWriteGuard(claimMutation.isPending);

    async function submitClaim(points: number) {
        try {
            setStep({ name: 'sent', claim: await claimMutation.mutateAsync(points) });
            playHaptic('success');
        } catch (error) {
            setStep({ name: 'failed', points, error });
            playHaptic('error');
        }
    }

    return {
        step,
        editClaim: (points: number) => setStep({ name: 'editing', points }),
        reviewClaim: (points: number, remainingBalance: number) =>
            setStep({ name: 'confirming', points, remainingBalance }),
        submitClaim
    };
}
