import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';

export function fetchNotifications(api: ApiClient, { cursor }: PageRequest) {
    return readData(api.GET('/notifications', { params: { query: { cursor } } }));
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
    return (await readData(api.GET('/notifications/unread-count'))).unreadCount;
}

export async function markNotificationsRead(api: ApiClient, throughId: string): Promise<void> {
    await api.POST('/notifications/read', { body: { throughId } });
}
