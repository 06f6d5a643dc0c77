import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { textVariants } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { DailyScanCount, Summary } from '../../services/schema.gen';
import { formatNumber } from '../../utils/formatters';
import { Icon } from '../Icon';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_BAR_HEIGHT = 56;

export function TodayScansSummary({ summary, isLoading }: { summary: Summary | undefined; isLoading: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasLargeText = useHasLargeText();

    return (
        <Touchable onPress={() => navigation.navigate('TodayScans')} style={styles.summary}>
            <View style={styles.figure}>
                <View style={styles.caption}>
                    <Text variant="detail" color="onHeaderMuted" style={styles.captionText}>
                        {t('adminHome.todayScans.title')}
                    </Text>
                    <Icon name="chevron-forward" size={14} color="onHeaderMuted" />
                </View>
                {isLoading ? (
                    <Skeleton width={96} height={textVariants.display.lineHeight} color="headerOverlay" />
                ) : (
                    <Text variant="display" color="onHeader" isTabular>
                        {summary ? formatNumber(summary.todayScanCount) : '–'}
                    </Text>
                )}
            </View>
            {summary && !hasLargeText && <WeekBars scansPerDay={summary.scansPerDay} />}
        </Touchable>
    );
}

function WeekBars({ scansPerDay }: { scansPerDay: DailyScanCount[] }) {
    const { colors } = useTheme();
    const maxScanCount = Math.max(1, ...scansPerDay.map(({ scanCount }) => scanCount));

    return (
        <View aria-hidden style={styles.bars}>
            {scansPerDay.map(({ date, scanCount }, index) => {
                const isToday = index === scansPerDay.length - 1;
                const backgroundColor = isToday ? colors.accent : colors.headerOverlay;
                const height = (scanCount / maxScanCount) * MAX_BAR_HEIGHT;
                return <View key={date} style={[styles.bar, { height, backgroundColor }]} />;
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
    figure: { flex: 1 },
    caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    captionText: { flexShrink: 1 },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, paddingBottom: spacing.sm },
    bar: { width: 14, minHeight: 4, borderRadius: 4 }
});
