import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/formatters';
import { Avatar } from '../Avatar';
import { Text } from '../Text';

/** Above this system font scale, the name needs the avatar's width. */
const MAX_FONT_SCALE_WITH_AVATAR = 1.3;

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
    const { fontScale } = useWindowDimensions();

    return (
        <View accessible style={styles.row}>
            <Text variant="label" color={isOwn ? 'text' : 'textMuted'} isTabular style={styles.rank}>
                {rank ? formatNumber(rank) : '–'}
            </Text>
            {fontScale <= MAX_FONT_SCALE_WITH_AVATAR && (
                <Avatar name={name} size={40} fill={isOwn ? 'accent' : undefined} />
            )}
            <View style={styles.text}>
                <Text variant="bodyStrong" numberOfLines={1}>
                    {isOwn ? t('leaderboard.you') : name}
                </Text>
                {subtitle ? (
                    <Text variant="detail" color="textMuted" numberOfLines={isOwn ? 3 : 1}>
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
