import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { removeFromCachedLists, updateCachedLists } from '../../services/cachedLists';
import { transientQueryOptions } from '../../services/queryClient';
import type { AdminClaim } from '../../services/schema.gen';
import { fetchClaims, findOpenClaim, payClaim, rejectClaim, type ClaimFilter } from '../../services/settlement.service';
import { usePagedQuery } from '../usePagedQuery';

const settlementRequests = { pay: payClaim, reject: rejectClaim };

export interface Settlement {
    claim: AdminClaim;
    action: keyof typeof settlementRequests;
}

/** As a cache filter, the key matches every list whose filter includes `filter`. */
function getClaimListKey(filter: ClaimFilter) {
    return ['claims', 'list', filter] as const;
}

export function useClaimsQuery(filter: ClaimFilter, searchQuery?: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: getClaimListKey(filter),
        fetchPage: (pageRequest) => fetchClaims(api, { ...filter, ...pageRequest }),
        searchQuery
    });
}

/** Asks the server whether `claim` is still open. An earlier answer is never reused. */
export function useOpenClaimQuery(claim: AdminClaim) {
    const api = useApiClient();
    return useQuery({
        ...transientQueryOptions,
        queryKey: ['claims', 'detail', claim.id],
        queryFn: async ({ client }) => {
            const openClaim = await findOpenClaim(api, claim);
            if (!openClaim) {
                void client.invalidateQueries({ queryKey: getClaimListKey({}) });
            }
            return openClaim;
        },
        staleTime: 0,
        gcTime: 0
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
            removeFromCachedLists(queryClient, getClaimListKey({ status: 'open' }), claim.id);
            updateCachedLists<AdminClaim>(queryClient, getClaimListKey({ mechanicId: claim.userId }), (items) =>
                items.map((item) => (item.id === claim.id ? { ...item, ...settledClaim } : item))
            );
        },
        meta: { invalidates: ['claims', 'summary', 'mechanics', 'reports'] }
    });
}
