import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { spacing } from '../../constants/theme';
import { textVariants } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { formatNumber } from '../../utils/formatters';
import { AXIS_SECTION_COUNT, getAxisStep, getDailyAverage, type ScanBucket } from '../../utils/scanChart';
import { Divider } from '../Divider';
import { Text } from '../Text';

const PLOT_HEIGHT = 120;
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 40;
const MAX_LABELLED_BAR_COUNT = 7;
const LABEL_HEIGHT = textVariants.caption.lineHeight;

const axisTextProps = { variant: 'caption', color: 'textMuted', maxFontSizeMultiplier: 1 } as const;
const weekdayFormat = { weekday: 'short', day: undefined, month: undefined, year: undefined } as const;

interface ScanBarChartProps {
    buckets: ScanBucket[];
    selectedIndex: number;
    onSelect: (index: number) => void;
}

/** Hidden from screen readers: the card's buttons step through the same figures. */
export function ScanBarChart({ buckets, selectedIndex, onSelect }: ScanBarChartProps) {
    const { colors } = useTheme();
    const [plotWidth, setPlotWidth] = useState(0);

    const values = buckets.map(getDailyAverage);
    const axisStep = getAxisStep(Math.max(...values));
    const axisValues = Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_, index) => index * axisStep).reverse();
    const slotWidth = plotWidth / buckets.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
    const barGap = slotWidth - barWidth;

    return (
        <View aria-hidden style={styles.chart}>
            <View style={styles.yAxis}>
                {axisValues.map((value) => (
                    <Text key={value} {...axisTextProps}>
                        {formatNumber(value)}
                    </Text>
                ))}
            </View>
            <View style={styles.fill}>
                <View onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)} style={styles.plot}>
                    <View style={[StyleSheet.absoluteFill, styles.gridLines]}>
                        {axisValues.map((value) => (
                            <Divider key={value} />
                        ))}
                    </View>
                    {plotWidth > 0 && (
                        <View style={{ marginLeft: barGap / 2 }}>
                            <BarChart
                                data={values.map((value, index) => ({
                                    value,
                                    frontColor: index === selectedIndex ? colors.accent : colors.primary
                                }))}
                                width={plotWidth}
                                height={PLOT_HEIGHT}
                                maxValue={axisStep * AXIS_SECTION_COUNT}
                                noOfSections={AXIS_SECTION_COUNT}
                                barWidth={barWidth}
                                spacing={barGap}
                                initialSpacing={0}
                                endSpacing={0}
                                barBorderTopLeftRadius={spacing.xs}
                                barBorderTopRightRadius={spacing.xs}
                                hideAxesAndRules
                                xAxisThickness={0}
                                yAxisThickness={0}
                                yAxisLabelWidth={0}
                                yAxisExtraHeight={0}
                                disablePress
                                disableScroll
                            />
                        </View>
                    )}
                    {/* A bar can be 3 dp wide and 0 high, so its whole column is the touch target. */}
                    <View style={[StyleSheet.absoluteFill, styles.columns]}>
                        {buckets.map(({ from }, index) => (
                            <Pressable
                                key={from}
                                focusable={false}
                                onPress={() => onSelect(index)}
                                style={styles.fill}
                            />
                        ))}
                    </View>
                </View>
                <DateAxis buckets={buckets} />
            </View>
        </View>
    );
}

/** A weekday under each of a few bars; otherwise the first, middle and last dates. */
function DateAxis({ buckets }: { buckets: ScanBucket[] }) {
    const { formatLocalDate } = useDateFormatter();
    const hasLabelPerBar = buckets.length <= MAX_LABELLED_BAR_COUNT;
    const labels = hasLabelPerBar
        ? buckets.map(({ from }) => ({ date: from, align: 'center' }) as const)
        : ([
              { date: buckets[0]?.from, align: 'left' },
              { date: buckets[Math.floor(buckets.length / 2)]?.from, align: 'center' },
              { date: buckets.at(-1)?.to, align: 'right' }
          ] as const);

    return (
        <View style={styles.columns}>
            {labels.map(({ date, align }) => (
                <Text key={date} {...axisTextProps} align={align} style={styles.fill}>
                    {date && formatLocalDate(date, hasLabelPerBar ? weekdayFormat : undefined)}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', gap: spacing.sm },
    fill: { flex: 1 },
    yAxis: { height: PLOT_HEIGHT + LABEL_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
    plot: { height: PLOT_HEIGHT, marginVertical: LABEL_HEIGHT / 2, overflow: 'hidden' },
    gridLines: { justifyContent: 'space-between' },
    columns: { flexDirection: 'row' }
});
