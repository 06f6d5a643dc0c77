import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';

export function fetchReferrals(api: ApiClient, query: PageRequest & { limit?: number }) {
    return readData(api.GET('/referrals', { params: { query } }));
}
