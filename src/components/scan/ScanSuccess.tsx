import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAutoReturn } from '../../hooks/scan/useAutoReturn';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScanResult } from '../../services/schema.gen';
import { formatNumber } from '../../utils/formatters';
import { Button } from '../Button';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Text } from '../Text';

const ENTRY_SCALE = 0.5;

interface ScanSuccessProps {
    result: ScanResult;
    onDone: () => void;
    onScanAnother: () => void;
}

export function ScanSuccess({ result, onDone, onScanAnother }: ScanSuccessProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const remainingSeconds = useAutoReturn(onDone);
    useAnnouncement(t('scan.announcement', { ...result, count: result.points }));

    return (
        <Gradient style={[StyleSheet.absoluteFill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <ScrollView contentContainerStyle={styles.content}>
                <EarnedPoints points={result.points} />
                <Text variant="heading" color="onHeader" align="center" numberOfLines={3}>
                    {result.partName}
                </Text>
                <View style={[styles.genuinePill, { backgroundColor: colors.headerOverlay }]}>
                    <Icon name="shield-checkmark" size={16} color="accent" />
                    <Text variant="label" color="onHeader">
                        {t('scan.genuinePart')}
                    </Text>
                </View>
            </ScrollView>
            <View style={styles.footer}>
                <Text variant="detail" color="onHeaderMuted" align="center" isTabular style={styles.countdown}>
                    {remainingSeconds && t('scan.countdown', { remainingSeconds })}
                </Text>
                <View accessible style={[styles.balance, { borderColor: colors.headerOverlay }]}>
                    <Text color="onHeaderMuted">{t('scan.newBalance')}</Text>
                    <Text variant="figure" color="onHeader" isTabular>
                        {formatNumber(result.balance)}
                    </Text>
                </View>
                <Button label={t('common.done')} variant="accent" onPress={onDone} />
                <Button label={t('scan.scanAnother')} variant="onDark" onPress={onScanAnother} />
            </View>
        </Gradient>
    );
}

function EarnedPoints({ points }: { points: number }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const scale = useSharedValue(ENTRY_SCALE);
    const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    const haloStyle = [styles.halo, { backgroundColor: colors.accentHalo }];

    useEffect(() => {
        scale.set(withTiming(1, { duration: durations.slow, easing: Easing.out(Easing.back(2)) }));
    }, [scale]);

    return (
        <Animated.View style={[styles.earnedPoints, entryStyle]}>
            <View style={haloStyle}>
                <View style={haloStyle}>
                    <View style={[styles.checkmark, { backgroundColor: colors.accent }]}>
                        <Icon name="checkmark" size={56} color="onAccent" />
                    </View>
                </View>
            </View>
            <Text variant="display" color="onHeader" role="heading" align="center" maxFontSizeMultiplier={1}>
                {t('scan.earnedPoints', { count: points })}
            </Text>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.lg },
    earnedPoints: { alignItems: 'center', gap: spacing.lg },
    halo: { padding: spacing.lg, borderRadius: radii.full },
    checkmark: { width: 88, height: 88, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
    genuinePill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        marginTop: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.full
    },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
    countdown: { minHeight: 21 },
    balance: {
        minHeight: sizes.control,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        marginBottom: spacing.xs,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1
    }
});
