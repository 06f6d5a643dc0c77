import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import type { LeaderboardEntry } from '../../services/schema.gen';
import { formatNumber, getInitials, joinDetails } from '../../utils/formatters';
import { Avatar } from '../Avatar';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

const columns = [
    { rank: 2, medal: 'silver', height: 48 },
    { rank: 1, medal: 'accent', height: 64 },
    { rank: 3, medal: 'bronze', height: 36 }
] as const;

export const PODIUM_SIZE = columns.length;

const AVATAR_SIZE = 56;

interface PodiumProps {
    /** Ordered by rank. Undefined while loading. */
    entries: LeaderboardEntry[] | undefined;
    currentUserId: string;
}

export function Podium({ entries, currentUserId }: PodiumProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return (
        <View style={styles.podium}>
            {columns.map(({ rank, medal, height }) => {
                const entry = entries?.[rank - 1];
                return (
                    <View
                        key={rank}
                        accessible
                        aria-hidden={!entry}
                        aria-label={
                            entry &&
                            joinDetails(`#${rank}`, entry.name, entry.city, t('common.points', { count: entry.points }))
                        }
                        style={styles.column}
                    >
                        {!entries && (
                            <Skeleton
                                width={AVATAR_SIZE}
                                height={AVATAR_SIZE}
                                radius={radii.full}
                                color="headerOverlay"
                            />
                        )}
                        {entry && <Avatar name={entry.name} size={AVATAR_SIZE} fill={medal} />}
                        <View style={styles.caption}>
                            {entry && <PodiumCaption entry={entry} isOwn={entry.userId === currentUserId} />}
                        </View>
                        <View style={[styles.base, { height, backgroundColor: colors.headerOverlay }]}>
                            <Text variant="figure" color={medal} align="center" maxFontSizeMultiplier={1}>
                                {rank}
                            </Text>
                        </View>
                    </View>
                );
            })}
        </View>
    );
}

function PodiumCaption({ entry: { name, points }, isOwn }: { entry: LeaderboardEntry; isOwn: boolean }) {
    const { t } = useTranslation();
    return (
        <>
            <Text
                variant="label"
                color="onHeader"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
                {isOwn ? t('leaderboard.you') : abbreviateName(name)}
            </Text>
            <Text
                variant="detail"
                color="onHeaderMuted"
                align="center"
                isTabular
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
                {formatNumber(points)}
            </Text>
        </>
    );
}

/** "Anil Kadam" becomes "Anil K.": a second line would lift the avatar above that of a better rank. */
function abbreviateName(name: string): string {
    const [firstWord, ...laterWords] = name.split(/\s+/);
    const lastWord = laterWords.at(-1);
    return lastWord ? `${firstWord} ${getInitials(lastWord)}.` : name;
}

const styles = StyleSheet.create({
    podium: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.sm,
        marginHorizontal: spacing.sm,
        // Cancels the header's bottom padding, so that the bases stand on its edge.
        marginBottom: -spacing.lg
    },
    column: { flex: 1, alignItems: 'center' },
    caption: { alignSelf: 'stretch', minHeight: 40, marginVertical: spacing.xs },
    base: {
        alignSelf: 'stretch',
        paddingTop: spacing.xs,
        borderTopLeftRadius: radii.input,
        borderTopRightRadius: radii.input
    }
});
