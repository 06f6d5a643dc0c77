import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatSignedNumber } from '../../utils/formatters';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The change of a figure against the previous period of equal length. */
export function PeriodChange({ value, previousValue }: { value: number; previousValue: number }) {
    const { t } = useTranslation();
    const percent = previousValue === 0 ? undefined : Math.round(((value - previousValue) / previousValue) * 100);

    if (!percent) {
        return (
            <Text variant="caption" color="textMuted">
                {t(percent === 0 ? 'reports.change.flat' : 'reports.change.noPrevious')}
            </Text>
        );
    }
    const color = percent > 0 ? 'success' : 'danger';
    return (
        <View style={styles.row}>
            <Icon name={percent > 0 ? 'trending-up' : 'trending-down'} size={14} color={color} />
            <Text variant="captionStrong" color={color}>
                {`${formatSignedNumber(percent)}%`}
            </Text>
            <Text variant="caption" color="textMuted">
                {t('reports.change.versusPrevious')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs }
});
