import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDistributorQuery } from '../../hooks/useDistributorQuery';
import { useWalletQuery } from '../../hooks/wallet/useWalletQuery';
import type { Distributor, Wallet } from '../../services/schema.gen';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { SuspendedView } from '../home/Suspension';
import { ScanButton } from '../scan/ScanButton';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { OpenClaimsRow } from './OpenClaimsRow';
import { RedeemSkeleton } from './RedeemSkeleton';
import { RedemptionProgress } from './RedemptionProgress';

export interface RedemptionTerms {
    wallet: Wallet;
    distributor: Distributor;
    dataUpdatedAt: number;
}

interface RedeemEligibilityProps {
    onOpenClaims: () => void;
    children: (terms: RedemptionTerms) => ReactNode;
}

/** Renders `children` for a mechanic who can redeem now, and the reason for any other. */
export function RedeemEligibility({ onOpenClaims, children }: RedeemEligibilityProps) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const walletQuery = useWalletQuery();
    const distributorQuery = useDistributorQuery();
    const { data: wallet, dataUpdatedAt } = walletQuery;
    const distributor = distributorQuery.data;

    if (user.status === 'suspended') {
        return <SuspendedView screenTitle={t('redeem.title')} />;
    }
    if (!wallet || !distributor) {
        const pendingQuery = wallet ? distributorQuery : walletQuery;
        return (
            <Screen title={t('redeem.title')} dataUpdatedAt={pendingQuery.dataUpdatedAt}>
                <ScrollContent>
                    {pendingQuery.error ? (
                        <ErrorState error={pendingQuery.error} onRetry={() => void pendingQuery.refetch()} />
                    ) : (
                        <RedeemSkeleton />
                    )}
                </ScrollContent>
            </Screen>
        );
    }
    if (wallet.balance >= distributor.minRedeem) {
        return children({ wallet, distributor, dataUpdatedAt });
    }
    return (
        <Screen title={t('redeem.title')} footer={<ScanButton />} dataUpdatedAt={dataUpdatedAt}>
            <ScrollContent onRefresh={walletQuery.refetch}>
                <EmptyState
                    icon="gift-outline"
                    title={t('redeem.belowMinimumTitle')}
                    message={t('redeem.belowMinimumMessage', { count: distributor.minRedeem })}
                />
                <RedemptionProgress wallet={wallet} distributor={distributor} />
                <OpenClaimsRow wallet={wallet} onPress={onOpenClaims} />
            </ScrollContent>
        </Screen>
    );
}
