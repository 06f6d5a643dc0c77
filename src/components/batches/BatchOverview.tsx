import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Batch } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { CountBreakdown } from './CountBreakdown';

/** The part, the code counts and the print progress of a batch. */
export function BatchOverview({ batch }: { batch: Batch }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isVoided = batch.status === 'voided';

    return (
        <>
            <Card>
                <ListRow
                    isFlush
                    leading={<IconCircle icon="cube-outline" />}
                    title={batch.partName}
                    subtitle={joinDetails(batch.partSku, t('batches.pointsEach', { count: batch.pointsEach }))}
                    trailing={
                        <StatusPill
                            tone={isVoided ? 'danger' : 'success'}
                            label={t(`batches.status.${batch.status}`)}
                        />
                    }
                    onPress={() => navigation.navigate('EditPart', { partId: batch.partId })}
                />
                <CountBreakdown
                    segments={[
                        { label: t('batches.codeStatus.claimed'), count: batch.claimedCount, color: 'success' },
                        { label: t('batches.codeStatus.unclaimed'), count: batch.unclaimedCount, color: 'primarySoft' },
                        { label: t('batches.codeStatus.voided'), count: batch.voidedCount, color: 'danger' }
                    ]}
                />
            </Card>
            {isVoided ? <Notice tone="danger" message={t('batches.voidedNotice')} /> : <PrintCard batch={batch} />}
        </>
    );
}

function PrintCard({ batch: { id, printedCount, quantity, unclaimedCount } }: { batch: Batch }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <Card>
            <View style={styles.printedRow}>
                <Text variant="detail" color="textMuted">
                    {t('batches.printed')}
                </Text>
                <Text variant="bodyStrong" isTabular>
                    {t('batches.printProgress', { printedCount, quantity })}
                </Text>
            </View>
            <ProgressBar value={printedCount} max={quantity} label={t('batches.printed')} />
            {unclaimedCount > 0 ? (
                <Button
                    label={t('batches.printLabels')}
                    icon="print-outline"
                    variant={printedCount < quantity ? 'primary' : 'secondary'}
                    isCompact
                    onPress={() => navigation.navigate('Print', { batchId: id })}
                />
            ) : (
                <Text variant="detail" color="textMuted">
                    {t('batches.nothingToPrint')}
                </Text>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    printedRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md
    }
});
