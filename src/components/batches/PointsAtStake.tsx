import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useDistributorQuery } from '../../hooks/useDistributorQuery';
import { formatRupees, joinDetails } from '../../utils/formatters';
import { Gradient } from '../Gradient';
import { Text } from '../Text';

interface BatchSize {
    quantity: number;
    pointsEach: number;
}

/** What a batch pays out if every code is claimed. `size` is undefined until both numbers are valid. */
export function PointsAtStake({ size }: { size: BatchSize | undefined }) {
    const { t } = useTranslation();
    const paisePerPoint = useDistributorQuery().data?.paisePerPoint;

    function describeSize({ quantity, pointsEach }: BatchSize): string {
        return joinDetails(
            t('batches.codesTimesPoints', {
                codes: t('batches.codeCount', { count: quantity }),
                points: t('common.points', { count: pointsEach })
            }),
            paisePerPoint !== undefined &&
                t('batches.form.worth', { amount: formatRupees(quantity * pointsEach * paisePerPoint) })
        );
    }

    return (
        <Gradient accessible style={styles.panel}>
            <Text variant="detail" color="onHeaderMuted">
                {t('batches.form.atStake')}
            </Text>
            <Text variant="title" color="onHeader" isTabular>
                {size ? t('common.points', { count: size.quantity * size.pointsEach }) : '—'}
            </Text>
            <Text variant="detail" color="onHeaderMuted">
                {size ? describeSize(size) : t('batches.form.atStakeHint')}
            </Text>
        </Gradient>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card }
});
