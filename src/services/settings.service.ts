import { readData, type ApiClient } from './apiClient';
import type { UpdateSettingsRequest } from './schema.gen';

export function fetchDistributor(api: ApiClient) {
    return readData(api.GET('/distributor'));
}

export function fetchSettings(api: ApiClient) {
    return readData(api.GET('/admin/settings'));
}

export function updateSettings(api: ApiClient, body: UpdateSettingsRequest) {
    return readData(api.PATCH('/admin/settings', { body }));
}
