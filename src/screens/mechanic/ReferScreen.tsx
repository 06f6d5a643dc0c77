import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { ReferralCodeCard } from '../../components/refer/ReferralCodeCard';
import { ReferralRow } from '../../components/refer/ReferralRow';
import { ReferralSteps } from '../../components/refer/ReferralSteps';
import { ReferralTotals } from '../../components/refer/ReferralTotals';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useReferralsQuery, useReferralTotalsQuery } from '../../hooks/refer/useReferrals';
import { useShareInvite } from '../../hooks/refer/useShareInvite';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDistributorQuery } from '../../hooks/useDistributorQuery';

export function ReferScreen() {
    const { t } = useTranslation();
    const { referralCode, status } = useCurrentUser();
    const referralBonus = useDistributorQuery().data?.referralBonus;
    const query = useReferralsQuery();
    const totalsQuery = useReferralTotalsQuery();
    const shareInvite = useShareInvite(referralCode);
    const isSuspended = status === 'suspended';

    const header = (
        <>
            {isSuspended && <Notice tone="warning" message={t('refer.suspended')} />}
            <ReferralCodeCard referralCode={referralCode} referralBonus={referralBonus} />
            {referralBonus ? <ReferralSteps referralBonus={referralBonus} /> : null}
            <SectionHeader title={t('refer.referrals')} />
            {totalsQuery.data?.referredCount ? <ReferralTotals totals={totalsQuery.data} /> : null}
        </>
    );

    const emptyState = (
        <RowGroup>
            <ListRow
                leading={<IconCircle icon="people-outline" tone="neutral" />}
                title={t('refer.emptyTitle')}
                subtitle={t('refer.emptyMessage')}
            />
        </RowGroup>
    );

    return (
        <Screen
            title={t('refer.title')}
            footer={
                !isSuspended && <Button label={t('refer.share')} icon="share-social-outline" onPress={shareInvite} />
            }
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <PagedList
                query={query}
                header={header}
                renderItem={(referral) => <ReferralRow referral={referral} />}
                emptyState={emptyState}
                onRefresh={totalsQuery.refetch}
            />
        </Screen>
    );
}
