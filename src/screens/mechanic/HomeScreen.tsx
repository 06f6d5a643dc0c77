import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { HeroScreen } from '../../components/HeroScreen';
import { HomeGreeting } from '../../components/home/HomeGreeting';
import { HomeShortcuts } from '../../components/home/HomeShortcuts';
import { RecentActivity } from '../../components/home/RecentActivity';
import { SuspendedNotice } from '../../components/home/Suspension';
import { WalletBalance } from '../../components/home/WalletBalance';
import { WalletStatistics } from '../../components/home/WalletStatistics';
import { RedemptionProgress } from '../../components/redeem/RedemptionProgress';
import { ScanButton } from '../../components/scan/ScanButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDistributorQuery } from '../../hooks/useDistributorQuery';
import { useWalletQuery } from '../../hooks/wallet/useWalletQuery';

export function HomeScreen() {
    const queryClient = useQueryClient();
    const user = useCurrentUser();
    const walletQuery = useWalletQuery();
    const distributor = useDistributorQuery().data;
    const wallet = walletQuery.data;
    const isSuspended = user.status === 'suspended';

    const hero = (
        <>
            <HomeGreeting name={user.name} />
            <WalletBalance query={walletQuery} paisePerPoint={distributor?.paisePerPoint} />
        </>
    );

    return (
        <HeroScreen
            hero={hero}
            overlap={38}
            dataUpdatedAt={walletQuery.dataUpdatedAt}
            onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
        >
            <WalletStatistics query={walletQuery} />
            {isSuspended && <SuspendedNotice />}
            <ScanButton variant={isSuspended ? 'secondary' : 'accent'} style={styles.scanButton} />
            <HomeShortcuts />
            {wallet && distributor && wallet.balance < distributor.minRedeem && !isSuspended && (
                <RedemptionProgress wallet={wallet} distributor={distributor} />
            )}
            {!walletQuery.isLoadingError && <RecentActivity />}
        </HeroScreen>
    );
}

const styles = StyleSheet.create({
    scanButton: { minHeight: 64 }
});
