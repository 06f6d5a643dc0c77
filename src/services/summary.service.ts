import { readData, type ApiClient } from './apiClient';

export function fetchSummary(api: ApiClient) {
    return readData(api.GET('/admin/summary'));
}
