import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';
import type { ClaimStatus } from './schema.gen';

export interface ClaimFilter {
    status?: ClaimStatus;
    mechanicId?: string;
}

export function fetchClaims(api: ApiClient, query: ClaimFilter & PageRequest) {
    return readData(api.GET('/admin/claims', { params: { query } }));
}

export function payClaim(api: ApiClient, id: string, note: string) {
    return readData(api.POST('/admin/claims/{id}/pay', { params: { path: { id } }, body: { note } }));
}

export function rejectClaim(api: ApiClient, id: string, reason: string) {
    return readData(api.POST('/admin/claims/{id}/reject', { params: { path: { id } }, body: { reason } }));
}
