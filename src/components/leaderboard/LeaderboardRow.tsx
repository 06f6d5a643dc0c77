import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../utils/formatters';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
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
    const leading = (
        <>
            <Text variant="label" color={isOwn ? 'text' : 'textMuted'} isTabular style={styles.rank}>
                {rank ? formatNumber(rank) : '–'}
            </Text>
            <Avatar name={name} fill={isOwn ? 'accent' : undefined} />
        </>
    );
    const trailing = points !== undefined && (
        <Text variant="bodyStrong" isTabular>
            {formatNumber(points)}
        </Text>
    );

    return (
        <View accessible>
            <ListRow
                leading={leading}
                title={isOwn ? t('leaderboard.you') : name}
                subtitle={subtitle}
                trailing={trailing}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    rank: { minWidth: 20 }
});
