import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { BatchSummary } from '../../services/schema.gen';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';

const printAppearances = {
    notPrinted: { icon: 'print-outline', tone: 'warning' },
    partlyPrinted: { icon: 'print-outline', tone: 'primary' },
    printed: { icon: 'checkmark', tone: 'success' }
} as const;

export function BatchCard({ batch, onPress }: { batch: BatchSummary; onPress: () => void }) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormatter();

    return (
        <Card onPress={onPress} style={styles.card}>
            <View>
                <View style={styles.row}>
                    <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
                        {batch.name}
                    </Text>
                    {batch.status === 'voided' ? (
                        <StatusPill tone="danger" label={t('batches.status.voided')} />
                    ) : (
                        <Icon name="chevron-forward" size={18} color="textMuted" />
                    )}
                </View>
                <View style={styles.row}>
                    <Icon name="cube-outline" size={16} color="textMuted" />
                    <Text variant="detail" color="textMuted" numberOfLines={1} style={styles.name}>
                        {batch.partName}
                    </Text>
                    <Text variant="detail" color="textMuted">
                        {formatDate(batch.createdAt)}
                    </Text>
                </View>
            </View>
            <Divider />
            <View style={styles.facts}>
                <Text variant="detail">
                    {t('batches.codesTimesPoints', {
                        codes: t('batches.codeCount', { count: batch.quantity }),
                        points: t('common.points', { count: batch.pointsEach })
                    })}
                </Text>
                <PrintStatusPill batch={batch} />
            </View>
        </Card>
    );
}

function PrintStatusPill({ batch }: { batch: BatchSummary }) {
    const { t } = useTranslation();
    const printStatus = getPrintStatus(batch);
    const { icon, tone } = printAppearances[printStatus];
    return (
        <StatusPill
            icon={icon}
            tone={batch.status === 'voided' ? 'neutral' : tone}
            label={t(`batches.${printStatus}`, { printedCount: batch.printedCount })}
        />
    );
}

function getPrintStatus({ printedCount, quantity }: BatchSummary): keyof typeof printAppearances {
    if (printedCount === 0) {
        return 'notPrinted';
    }
    return printedCount < quantity ? 'partlyPrinted' : 'printed';
}

const styles = StyleSheet.create({
    card: { gap: 10, paddingVertical: spacing.md },
    row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flex: 1 },
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm
    }
});
