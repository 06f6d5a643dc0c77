import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Summary } from '../../services/schema.gen';
import { formatNumber } from '../../utils/formatters';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

export function WaitingCounts({ summary }: { summary: Summary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatAge } = useDateFormatter();
    const { oldestPendingAt, todayFraudAlertCount } = summary;

    return (
        <RowGroup>
            <CountRow
                icon="person-add-outline"
                tone="primary"
                title={t('adminHome.pendingRegistrations')}
                detail={oldestPendingAt && t('adminHome.oldestRegistration', { age: formatAge(oldestPendingAt) })}
                count={summary.pendingRegistrationCount}
                onPress={() => navigation.navigate('AdminTabs', { screen: 'Mechanics', params: { status: 'pending' } })}
            />
            <CountRow
                icon="wallet-outline"
                tone="warning"
                title={t('adminHome.openClaims')}
                detail={t('adminHome.pointsToPay', { count: summary.openClaimPoints })}
                count={summary.openClaimCount}
                onPress={() => navigation.navigate('AdminTabs', { screen: 'Claims', params: { status: 'open' } })}
            />
            <CountRow
                icon="warning-outline"
                tone="danger"
                title={t('adminHome.openFraudAlerts')}
                detail={
                    todayFraudAlertCount > 0
                        ? t('adminHome.newAlertsToday', { count: todayFraudAlertCount })
                        : t('adminHome.noNewAlertsToday')
                }
                count={summary.openFraudAlertCount}
                onPress={() => navigation.navigate('FraudAlerts')}
            />
        </RowGroup>
    );
}

interface CountRowProps {
    icon: IconName;
    tone: Tone;
    title: string;
    /** Shown while `count` is positive. */
    detail: string | undefined;
    count: number;
    onPress: () => void;
}

function CountRow({ icon, tone, title, detail, count, onPress }: CountRowProps) {
    const { t } = useTranslation();
    const isWaiting = count > 0;

    return (
        <ListRow
            leading={<IconCircle icon={icon} tone={isWaiting ? tone : 'neutral'} />}
            title={title}
            subtitle={isWaiting ? detail : t('adminHome.nothingWaiting')}
            trailing={
                <Text variant="figure" color={isWaiting ? 'text' : 'textMuted'} isTabular>
                    {formatNumber(count)}
                </Text>
            }
            hasChevron
            onPress={onPress}
        />
    );
}
