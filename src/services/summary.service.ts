import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';

export function fetchSummary(api: ApiClient) {
    return readData(api.GET('/admin/summary'));
}

export function fetchTodayScans(api: ApiClient, query: PageRequest) {
    return readData(api.GET('/admin/scans', { params: { query } }));
}
