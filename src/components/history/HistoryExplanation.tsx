import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { HistoryItem } from '../../services/schema.gen';
import { Text } from '../Text';

/** What became of a claim, or who made an adjustment, with the distributor's full note or reason. */
export function HistoryExplanation({ item }: { item: HistoryItem }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatDate } = useDateFormatter();
    const { type, status, upiId, settledAt } = item;
    const comment = item.reason ?? item.note;

    function getSummary(): string {
        if (type === 'adjustment') {
            return t('history.adjustedByDistributor');
        }
        if (!settledAt) {
            return upiId ? t('history.awaitingUpiPayment', { upiId }) : t('history.awaitingCollection');
        }
        const date = formatDate(settledAt);
        if (status === 'rejected') {
            return t('history.returnedOn', { date });
        }
        return upiId ? t('history.paidToUpiOn', { date, upiId }) : t('history.paidOn', { date });
    }

    if (type !== 'claim' && type !== 'adjustment') {
        return null;
    }
    return (
        <View style={[styles.explanation, { backgroundColor: colors.surfaceMuted }]}>
            <Text variant="detail" color="textMuted">
                {getSummary()}
            </Text>
            {comment ? <Text variant="detail">{comment}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    explanation: {
        marginBottom: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.input
    }
});
