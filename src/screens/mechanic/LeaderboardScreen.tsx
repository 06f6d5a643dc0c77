import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/HeroScreen';
import { LeaderboardRow } from '../../components/leaderboard/LeaderboardRow';
import { OwnRankCard } from '../../components/leaderboard/OwnRankCard';
import { Podium, PODIUM_SIZE } from '../../components/leaderboard/Podium';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { ScanButton } from '../../components/scan/ScanButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useLeaderboardQuery } from '../../hooks/leaderboard/useLeaderboardQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { LeaderboardPeriod } from '../../services/schema.gen';

const periods: LeaderboardPeriod[] = ['month', 'all'];

export function LeaderboardScreen() {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const [period, setPeriod] = useState<LeaderboardPeriod>('month');
    const query = useLeaderboardQuery(period);
    const { items: entries = [], currentUserEntry = null } = query.data ?? {};

    const hero = (
        <>
            <Text variant="title" color="onHeader" role="heading">
                {t('tabs.leaderboard')}
            </Text>
            <SegmentedControl
                variant="onDark"
                options={periods.map((value) => ({ value, label: t(`leaderboard.periods.${value}`) }))}
                selectedValue={period}
                onSelect={setPeriod}
            />
            {(query.isPending || entries.length > 0) && <Podium entries={query.data?.items} currentUserId={user.id} />}
        </>
    );

    const ranking = (
        <>
            <RowGroup>
                {entries.slice(PODIUM_SIZE).map((entry) => (
                    <LeaderboardRow
                        key={entry.userId}
                        {...entry}
                        subtitle={entry.city}
                        isOwn={entry.userId === user.id}
                    />
                ))}
            </RowGroup>
            <Text variant="detail" color="textMuted" align="center">
                {t('leaderboard.rules')}
            </Text>
        </>
    );

    const emptyState = (
        <EmptyState
            icon="trophy-outline"
            title={t(`leaderboard.emptyTitle.${period}`)}
            message={t('leaderboard.emptyMessage')}
        >
            <ScanButton />
        </EmptyState>
    );

    return (
        <HeroScreen
            hero={hero}
            footer={entries.length > 0 && <OwnRankCard user={user} entry={currentUserEntry} />}
            dataUpdatedAt={query.dataUpdatedAt}
            onRefresh={query.refetch}
        >
            <QueryView query={query}>{() => (entries.length > 0 ? ranking : emptyState)}</QueryView>
        </HeroScreen>
    );
}
