import { useTranslation } from 'react-i18next';

import { FirstStepsCard } from '../../components/adminHome/FirstStepsCard';
import { Shortcuts } from '../../components/adminHome/Shortcuts';
import { TodayScansSummary } from '../../components/adminHome/TodayScansSummary';
import { WaitingCounts } from '../../components/adminHome/WaitingCounts';
import { HeroScreen } from '../../components/HeroScreen';
import { HeroTitle } from '../../components/HeroTitle';
import { ListSkeleton } from '../../components/ListSkeleton';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { usePolledSummaryQuery } from '../../hooks/adminHome/useSummaryQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDistributorQuery } from '../../hooks/useDistributorQuery';

export function AdminHomeScreen() {
    const { t } = useTranslation();
    const { formatLocalDate, getToday } = useDateFormatter();
    const user = useCurrentUser();
    const distributor = useDistributorQuery().data;
    const query = usePolledSummaryQuery();
    const firstSteps = query.data?.firstSteps;
    // The support phone is optional, so that step alone never pushes the day's work down.
    const isInOperation = firstSteps?.hasBatch && firstSteps.hasMechanic;

    const hero = (
        <>
            <HeroTitle
                caption={formatLocalDate(getToday(), { weekday: 'long', month: 'long' })}
                title={distributor?.name ?? user.name}
                action={<NotificationBell />}
            />
            <TodayScansSummary summary={query.data} isLoading={query.isPending} />
        </>
    );

    return (
        <HeroScreen hero={hero} dataUpdatedAt={query.dataUpdatedAt} onRefresh={query.refetch}>
            {firstSteps && !isInOperation && <FirstStepsCard firstSteps={firstSteps} />}
            <SectionHeader title={t('adminHome.waitingTitle')} />
            <QueryView query={query} skeleton={<ListSkeleton itemCount={3} />}>
                {(summary) => <WaitingCounts summary={summary} />}
            </QueryView>
            <SectionHeader title={t('adminHome.shortcuts.title')} />
            <Shortcuts />
            {isInOperation && <FirstStepsCard firstSteps={firstSteps} />}
        </HeroScreen>
    );
}
