import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApiClient } from '../../contexts/ApiContext';
import { fetchNotifications, fetchUnreadCount, markNotificationsRead } from '../../services/notification.service';
import type { Notification } from '../../services/schema.gen';
import { useIsForeground } from '../useIsForeground';
import { usePagedQuery } from '../usePagedQuery';
import { useHasNetwork } from './useHasNetwork';

export function useUnreadCountQuery() {
    const api = useApiClient();
    return useQuery({ queryKey: ['notifications', 'unreadCount'], queryFn: () => fetchUnreadCount(api) });
}

export function useNotificationsQuery() {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['notifications', 'list'],
        fetchPage: (pageRequest) => fetchNotifications(api, pageRequest)
    });
}

/**
 * Marks the displayed `notifications` as read. Returns the ids that have been unread since the caller mounted, so that
 * their rows stay highlighted for the rest of the visit.
 */
export function useMarkAsRead(notifications: Notification[]): ReadonlySet<string> {
    const api = useApiClient();
    const hasNetwork = useHasNetwork();
    const isForeground = useIsForeground();
    const [markedIds, setMarkedIds] = useState<string[]>([]);
    const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
    const [newestUnreadId] = unreadIds;

    const { mutate: markAsRead } = useMutation({
        mutationFn: (throughId: string) => markNotificationsRead(api, throughId),
        onMutate: () => setMarkedIds((ids) => [...ids, ...unreadIds]),
        meta: { invalidates: ['notifications'] }
    });

    useEffect(() => {
        if (newestUnreadId && hasNetwork && isForeground) {
            markAsRead(newestUnreadId);
        }
    }, [newestUnreadId, hasNetwork, isForeground, markAsRead]);

    return new Set([...markedIds, ...unreadIds]);
}
