import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { LeaderboardEntry, User } from '../../services/schema.gen';
import { LeaderboardRow } from './LeaderboardRow';

interface OwnRankCardProps {
    user: User;
    entry: LeaderboardEntry | null;
}

/** Pinned over the bottom edge of the scrolling list, so that the own rank is visible at any position. */
export function OwnRankCard({ user, entry }: OwnRankCardProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const colorStyle = { backgroundColor: colors.warningTint, borderColor: colors.accent };

    function getSubtitle(): string {
        if (!entry) {
            return t(user.status === 'suspended' ? 'leaderboard.suspended' : 'leaderboard.unranked');
        }
        return entry.pointsToNextRank === undefined
            ? t('leaderboard.leading')
            : t('leaderboard.pointsToNextRank', { count: entry.pointsToNextRank, rank: entry.rank - 1 });
    }

    return (
        <View style={[styles.card, shadows.large, colorStyle]}>
            <LeaderboardRow name={user.name} rank={entry?.rank} points={entry?.points} subtitle={getSubtitle()} isOwn />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1,
        marginHorizontal: spacing.gutter,
        marginTop: -spacing.md,
        marginBottom: spacing.sm
    }
});
