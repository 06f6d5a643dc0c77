import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useRangeFormatter } from '../../hooks/reports/useRangeFormatter';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Report } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { getDailyAverage, groupScanCounts } from '../../utils/scanChart';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ReportCard } from './ReportCard';
import { ScanBarChart } from './ScanBarChart';

/** The scans chart, with the exact figure of one bar. The highest bar is selected until the user chooses another. */
export function ScansCard({ report: { scansPerDay, scanCount } }: { report: Report }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const formatRange = useRangeFormatter();
    const [chosenIndex, setChosenIndex] = useState<number>();

    const buckets = groupScanCounts(scansPerDay);
    const averages = buckets.map(getDailyAverage);
    const selectedIndex = chosenIndex ?? averages.lastIndexOf(Math.max(...averages));
    const selected = buckets[selectedIndex];
    const selectedRange = selected && formatRange(selected);
    const selectedCount = selected && t('reports.scanCount', { count: selected.scanCount });
    useAnnouncement(chosenIndex === undefined ? undefined : joinDetails(selectedRange, selectedCount));

    function moveSelection(offset: number) {
        setChosenIndex((selectedIndex + offset + buckets.length) % buckets.length);
    }

    return (
        <ReportCard title={t('reports.chart.title')} detail={t('reports.chart.total', { scanCount })}>
            {buckets.length < scansPerDay.length && (
                <Text variant="caption" color="textMuted">
                    {t('reports.chart.weekly')}
                </Text>
            )}
            <ScanBarChart buckets={buckets} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
            {buckets.length > 1 && (
                <View style={[styles.selection, { backgroundColor: colors.surfaceMuted }]}>
                    <IconButton
                        icon="chevron-back"
                        label={t('reports.chart.earlier')}
                        onPress={() => moveSelection(-1)}
                    />
                    <View accessible style={styles.selectionText}>
                        <Text variant="label" align="center">
                            {selectedCount}
                        </Text>
                        <Text variant="caption" color="textMuted" align="center">
                            {selectedRange}
                        </Text>
                    </View>
                    <IconButton
                        icon="chevron-forward"
                        label={t('reports.chart.later')}
                        onPress={() => moveSelection(1)}
                    />
                </View>
            )}
        </ReportCard>
    );
}

const styles = StyleSheet.create({
    selection: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.input },
    selectionText: { flex: 1 }
});
