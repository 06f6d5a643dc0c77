import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadCountQuery } from '../../hooks/notifications/useNotifications';
import { IconButton } from '../IconButton';

export function NotificationBell() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const unreadCount = useUnreadCountQuery().data?.unreadCount;

    return (
        <IconButton
            icon="notifications-outline"
            variant="onDark"
            label={unreadCount ? t('notifications.titleWithCount', { count: unreadCount }) : t('notifications.title')}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Notifications')}
        />
    );
}
