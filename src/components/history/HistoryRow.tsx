import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorToken, type Tone } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { HistoryItem, HistoryItemType } from '../../services/schema.gen';
import { formatRupees, formatSignedNumber, joinDetails } from '../../utils/formatters';
import { formatShortCode } from '../../utils/labelCode';
import { formatMechanicName } from '../../utils/mechanicName';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ClaimStatusPill } from './ClaimStatusPill';
import { HistoryExplanation } from './HistoryExplanation';

const appearances: Record<HistoryItemType, { icon: IconName; tone: Tone }> = {
    scan: { icon: 'qr-code-outline', tone: 'primary' },
    referral: { icon: 'person-add-outline', tone: 'warning' },
    adjustment: { icon: 'swap-vertical-outline', tone: 'neutral' },
    claim: { icon: 'gift-outline', tone: 'primary' }
};

interface HistoryRowProps {
    item: HistoryItem;
    /** Shows the time alone, for a list that has a heading for each day. */
    isGroupedByDay?: boolean;
    /** Leaves out codes, names, notes and reasons. */
    isCompact?: boolean;
}

export function HistoryRow({ item, isGroupedByDay = false, isCompact = false }: HistoryRowProps) {
    const { t } = useTranslation();
    const { formatTime, formatDateTime } = useDateFormatter();
    const time = isGroupedByDay ? formatTime(item.createdAt) : formatDateTime(item.createdAt);

    return (
        <View accessible>
            <ListRow
                leading={<IconCircle {...appearances[item.type]} />}
                title={getTitle(item, t)}
                subtitle={joinDetails(time, !isCompact && getSource(item, t))}
                trailing={<PointsChange item={item} />}
            />
            {!isCompact && <HistoryExplanation item={item} />}
        </View>
    );
}

function PointsChange({ item: { type, points, status } }: { item: HistoryItem }) {
    const balanceChange = type === 'claim' ? -points : points;
    const color: ColorToken = balanceChange > 0 ? 'success' : 'text';
    const isReturned = status === 'rejected';

    return (
        <View style={styles.pointsChange}>
            <Text
                variant="bodyStrong"
                color={isReturned ? 'textMuted' : color}
                isTabular
                style={isReturned && styles.returned}
            >
                {formatSignedNumber(balanceChange)}
            </Text>
            {status && <ClaimStatusPill status={status} />}
        </View>
    );
}

function getTitle({ type, partName = '', points, amountPaise }: HistoryItem, t: TFunction): string {
    switch (type) {
        case 'scan':
            return partName;
        case 'referral':
            return t('history.referralBonus');
        case 'adjustment':
            return t(points > 0 ? 'history.pointsAdded' : 'history.pointsDeducted');
        case 'claim':
            return amountPaise
                ? t('history.claimForAmount', { amount: formatRupees(amountPaise) })
                : t('history.claim');
    }
}

function getSource({ type, shortCode, referredName }: HistoryItem, t: TFunction): string | undefined {
    return type === 'referral' ? formatMechanicName(referredName, t) : shortCode && formatShortCode(shortCode);
}

const styles = StyleSheet.create({
    pointsChange: { alignItems: 'flex-end', gap: spacing.xs },
    returned: { textDecorationLine: 'line-through' }
});
