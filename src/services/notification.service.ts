import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';

export function fetchNotifications(api: ApiClient, { cursor }: PageRequest) {
    return readData(api.GET('/notifications', { params: { query: { cursor } } }));
}

export function fetchUnreadCount(api: ApiClient) {
    return readData(api.GET('/notifications/unread-count'));
}

export async function markNotificationsRead(api: ApiClient, throughId: string): Promise<void> {
    await api.POST('/notifications/read', { body: { throughId } });
}
