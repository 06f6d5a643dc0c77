import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatNumber } from '../../utils/formatters';
import { Avatar } from '../Avatar';
import { Text } from '../Text';

interface LeaderboardRowProps {
    name: string;
    /** `rank` and `points` are undefined for an unranked mechanic. */
    rank: number | undefined;
    points: number | undefined;
    subtitle: string | undefined;
    isOwn: boolean;
}

export function LeaderboardRow({ name, rank, points, subtitle, isOwn }: LeaderboardRowProps) {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();

    return (
        <View accessible style={styles.row}>
            <Text variant="label" color={isOwn ? 'text' : 'textMuted'} isTabular style={styles.rank}>
                {rank ? formatNumber(rank) : '–'}
            </Text>
            {!hasLargeText && <Avatar name={name} size={40} fill={isOwn ? 'accent' : undefined} />}
            <View style={styles.text}>
                <Text variant="bodyStrong" numberOfLines={1}>
                    {isOwn ? t('leaderboard.you') : name}
                </Text>
                {subtitle ? (
                    <Text
                        variant="detail"
                        color="textMuted"
                        numberOfLines={isOwn ? 3 : 1}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    >
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {points !== undefined && (
                <Text variant="bodyStrong" isTabular>
                    {formatNumber(points)}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
    rank: { minWidth: 20 },
    text: { flex: 1, paddingLeft: spacing.xs }
});
