import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Notification, NotificationType } from '../../services/schema.gen';
import { formatMechanicName } from '../../utils/mechanicName';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const appearances: Record<NotificationType, { icon: IconName; tone: Tone }> = {
    registration_submitted: { icon: 'person-add-outline', tone: 'primary' },
    registration_approved: { icon: 'checkmark-circle-outline', tone: 'success' },
    account_suspended: { icon: 'ban-outline', tone: 'danger' },
    account_reactivated: { icon: 'refresh-outline', tone: 'success' },
    pin_reset: { icon: 'key-outline', tone: 'primary' },
    sign_in_locked: { icon: 'lock-closed-outline', tone: 'danger' },
    claim_created: { icon: 'wallet-outline', tone: 'warning' },
    claim_paid: { icon: 'cash-outline', tone: 'success' },
    claim_rejected: { icon: 'close-circle-outline', tone: 'danger' },
    referral_bonus: { icon: 'person-add-outline', tone: 'warning' },
    points_adjusted: { icon: 'swap-vertical-outline', tone: 'primary' },
    fraud_alert_raised: { icon: 'warning-outline', tone: 'danger' }
};

interface NotificationRowProps {
    notification: Notification;
    isNew: boolean;
    onPress: () => void;
}

export function NotificationRow({ notification, isNew, onPress }: NotificationRowProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatTime } = useDateFormatter();
    const { type, parameters, createdAt } = notification;

    return (
        <Touchable onPress={onPress} style={styles.row}>
            <IconCircle {...appearances[type]} />
            <View style={styles.content}>
                <View style={styles.titleRow}>
                    <Text variant="bodyStrong" style={styles.title}>
                        {t(`notifications.type.${type}.title`)}
                    </Text>
                    {isNew && (
                        <View
                            role="img"
                            aria-label={t('notifications.new')}
                            style={[styles.unreadDot, { backgroundColor: colors.primary }]}
                        />
                    )}
                </View>
                <Text variant="detail" color={isNew ? 'text' : 'textMuted'}>
                    {formatBody(notification, t)}
                </Text>
                {parameters.note ? (
                    <View style={[styles.note, { backgroundColor: colors.surfaceMuted }]}>
                        <Text variant="detail">{parameters.note}</Text>
                    </View>
                ) : null}
                <Text variant="caption" color="textMuted">
                    {formatTime(createdAt)}
                </Text>
            </View>
        </Touchable>
    );
}

function formatBody({ type, parameters }: Notification, t: TFunction): string {
    const { mechanicName, fraudAlertType, points = 0 } = parameters;
    const values = {
        name: formatMechanicName(mechanicName, t),
        points: t('common.points', { count: Math.abs(points) })
    };
    if (fraudAlertType) {
        return t(`notifications.alertBody.${fraudAlertType}`, values);
    }
    if (type === 'points_adjusted' && points < 0) {
        return t('notifications.type.points_adjusted.debitBody', values);
    }
    return t(`notifications.type.${type}.body`, values);
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    content: { flex: 1, gap: 2 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    unreadDot: { width: 10, height: 10, borderRadius: radii.full },
    note: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        marginVertical: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.small
    }
});
