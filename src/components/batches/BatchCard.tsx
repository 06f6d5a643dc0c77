import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { BatchSummary } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';

export function BatchCard({ batch, onPress }: { batch: BatchSummary; onPress: () => void }) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormatter();
    const isVoided = batch.status === 'voided';

    return (
        <Card onPress={onPress} style={styles.card}>
            <ListRow
                isFlush
                leading={<IconCircle icon="qr-code-outline" tone={isVoided ? 'neutral' : 'primary'} />}
                title={batch.name}
                subtitle={joinDetails(batch.partName, formatDate(batch.createdAt))}
                trailing={isVoided && <StatusPill tone="danger" label={t('batches.status.voided')} />}
                hasChevron={!isVoided}
            />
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

function PrintStatusPill({ batch: { printedCount, quantity, status } }: { batch: BatchSummary }) {
    const { t } = useTranslation();
    const isVoided = status === 'voided';

    if (printedCount >= quantity) {
        return <StatusPill icon="checkmark" tone={isVoided ? 'neutral' : 'success'} label={t('batches.printed')} />;
    }
    return (
        <StatusPill
            icon="print-outline"
            tone={isVoided ? 'neutral' : 'warning'}
            label={printedCount === 0 ? t('batches.notPrinted') : t('batches.partlyPrinted', { printedCount })}
        />
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.md },
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm
    }
});
