import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { removeFromCachedLists, updateCachedLists } from '../../services/cachedLists';
import type { AdminClaim } from '../../services/schema.gen';
import { fetchClaims, payClaim, rejectClaim, type ClaimFilter } from '../../services/settlement.service';
import { usePagedQuery } from '../usePagedQuery';

const settlementRequests = { pay: payClaim, reject: rejectClaim };

export interface Settlement {
    claim: AdminClaim;
    action: keyof typeof settlementRequests;
}

export function useClaimsQuery(filter: ClaimFilter, searchQuery?: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['claims', filter],
        fetchPage: (pageRequest) => fetchClaims(api, { ...filter, ...pageRequest }),
        searchQuery
    });
}

/** The mutation's input is the payment note or the rejection reason. */
export function useSettleClaimMutation({ claim, action }: Settlement) {
    const api = useApiClient();
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (comment: string) => settlementRequests[action](api, claim.id, comment),
        // A paid claim that still looked open until the refetch could be paid again outside the app.
        onSuccess: (settledClaim) => {
            removeFromCachedLists(queryClient, ['claims', { status: 'open' }], claim.id);
            updateCachedLists<AdminClaim>(queryClient, ['claims', { mechanicId: claim.userId }], (items) =>
                items.map((item) => (item.id === claim.id ? { ...item, ...settledClaim } : item))
            );
        },
        meta: { invalidates: ['claims', 'summary', 'mechanics', 'reports'] }
    });
}
