import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorToken } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { formatNumber } from '../../utils/formatters';
import { Text } from '../Text';

interface CountBreakdownProps {
    segments: { label: string; count: number; color: ColorToken }[];
}

/** A stacked bar of the counts that make up a total, above a legend with each count. */
export function CountBreakdown({ segments }: CountBreakdownProps) {
    const { colors } = useTheme();
    return (
        <>
            <View style={styles.bar}>
                {segments
                    .filter(({ count }) => count > 0)
                    .map(({ label, count, color }) => (
                        <View
                            key={label}
                            style={[styles.segment, { flexGrow: count, backgroundColor: colors[color] }]}
                        />
                    ))}
            </View>
            <View style={styles.legend}>
                {segments.map(({ label, count, color }) => (
                    <View key={label} accessible aria-label={`${label}: ${formatNumber(count)}`} style={styles.entry}>
                        <Text variant="figure" isTabular>
                            {formatNumber(count)}
                        </Text>
                        <View style={styles.caption}>
                            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
                            <Text variant="detail" color="textMuted">
                                {label}
                            </Text>
                        </View>
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: radii.full, overflow: 'hidden' },
    segment: { flexBasis: 4 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    entry: { flexGrow: 1, minWidth: '30%' },
    caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    swatch: { width: 8, height: 8, borderRadius: radii.full }
});
