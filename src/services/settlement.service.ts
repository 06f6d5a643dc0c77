import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';
import type { AdminClaim, Claim, ClaimStatus } from './schema.gen';

export interface ClaimFilter {
    status?: ClaimStatus;
    mechanicId?: string;
}

export function fetchClaims(api: ApiClient, query: ClaimFilter & PageRequest) {
    return readData(api.GET('/admin/claims', { params: { query } }));
}

/** Resolves to the current state of a claim, or to null once it is settled. */
export async function findOpenClaim(api: ApiClient, claim: Claim, cursor?: string): Promise<AdminClaim | null> {
    const { items, nextCursor } = await fetchClaims(api, { mechanicId: claim.userId, status: 'open', cursor });
    const openClaim = items.find(({ id }) => id === claim.id);
    return openClaim ?? (nextCursor ? findOpenClaim(api, claim, nextCursor) : null);
}

export function payClaim(api: ApiClient, id: string, note: string) {
    return readData(api.POST('/admin/claims/{id}/pay', { params: { path: { id } }, body: { note } }));
}

export function rejectClaim(api: ApiClient, id: string, reason: string) {
    return readData(api.POST('/admin/claims/{id}/reject', { params: { path: { id } }, body: { reason } }));
}
