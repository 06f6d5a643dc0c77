import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shadows, spacing } from '../../constants/theme';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { getTextStyle } from '../../utils/textStyle';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

interface StatisticsCardProps {
    /** An undefined `value` is still loading. */
    statistics: { label: string; value: string | undefined }[];
    isRaised?: boolean;
}

export function StatisticsCard({ statistics, isRaised }: StatisticsCardProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return (
        <Card style={[styles.card, isRaised && shadows.large]}>
            {statistics.map(({ label, value }, index) => (
                <View
                    key={label}
                    accessible
                    aria-label={`${label}: ${value ?? t('common.loading')}`}
                    style={[styles.cell, index > 0 && styles.laterCell, { borderColor: colors.border }]}
                >
                    <View style={styles.value}>
                        {value === undefined ? (
                            <Skeleton width={56} height={18} />
                        ) : (
                            <Text
                                variant="figure"
                                align="center"
                                isTabular
                                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                                // The label's script selects the font, so that a number and a Hindi phrase share a baseline.
                                style={{ fontFamily: getTextStyle('figure', label).fontFamily }}
                            >
                                {value}
                            </Text>
                        )}
                    </View>
                    <Text variant="detail" color="textMuted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {label}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
    cell: { flexGrow: 1, flexShrink: 1, minWidth: '25%', alignItems: 'center', paddingHorizontal: spacing.xs },
    laterCell: { borderLeftWidth: 1 },
    value: { minHeight: 30, justifyContent: 'center' }
});
