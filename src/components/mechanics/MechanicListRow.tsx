import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mechanic } from '../../services/schema.gen';
import { formatMobile, formatNumber, joinDetails } from '../../utils/formatters';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { MechanicRow } from './MechanicRow';
import { MechanicStatusPill } from './MechanicStatusPill';

interface MechanicListRowProps {
    mechanic: Mechanic;
    /** In a list of several statuses, a mechanic who is not active shows the status in place of the balance. */
    isInMixedList: boolean;
}

export function MechanicListRow({ mechanic, isInMixedList }: MechanicListRowProps) {
    const { status, shopName, city, mobile } = mechanic;
    return (
        <MechanicRow
            mechanic={mechanic}
            subtitle={joinDetails(shopName, city) || formatMobile(mobile)}
            trailing={
                isInMixedList && status !== 'active' ? (
                    <MechanicStatusPill status={status} />
                ) : (
                    <Balance mechanic={mechanic} />
                )
            }
        />
    );
}

function Balance({ mechanic: { balance, openAlertCount } }: { mechanic: Mechanic }) {
    const { t } = useTranslation();
    return (
        <View style={styles.balance}>
            <Text variant="bodyStrong" isTabular>
                {formatNumber(balance)}
            </Text>
            {openAlertCount > 0 ? (
                <StatusPill tone="danger" icon="warning" label={t('mechanics.alertCount', { count: openAlertCount })} />
            ) : (
                <Text variant="caption" color="textMuted">
                    {t('home.pointsUnit', { count: balance })}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    balance: { alignItems: 'flex-end' }
});
