import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { openSubject } from '../../components/notifications/openSubject';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useSession } from '../../contexts/SessionContext';
import { useMarkAsRead, useNotificationsQuery } from '../../hooks/notifications/useNotifications';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { StackScreenProps } from '../../navigation/routes';

export function NotificationsScreen({ navigation }: StackScreenProps<'Notifications'>) {
    const { t } = useTranslation();
    const { user } = useSession();
    const { formatDay } = useDateFormatter();
    const query = useNotificationsQuery();
    const newIds = useMarkAsRead(query.data ?? []);

    return (
        <Screen title={t('notifications.title')} dataUpdatedAt={query.dataUpdatedAt}>
            <PagedList
                query={query}
                getSectionTitle={({ createdAt }) => formatDay(createdAt)}
                renderItem={(notification) => (
                    <NotificationRow
                        notification={notification}
                        isNew={newIds.has(notification.id)}
                        onPress={() => openSubject(navigation, notification)}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="notifications-outline"
                        title={t('notifications.emptyTitle')}
                        message={t(`notifications.emptyMessage.${user.role}`)}
                    >
                        <Button
                            label={t('notifications.backToHome')}
                            variant="secondary"
                            onPress={() => navigation.goBack()}
                        />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
