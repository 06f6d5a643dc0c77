import { useTranslation } from 'react-i18next';

import { DeleteAccountForm } from '../../components/account/DeleteAccountForm';
import { Button } from '../../components/Button';
import { CallDistributorButton } from '../../components/CallDistributorButton';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWalletQuery } from '../../hooks/wallet/useWalletQuery';
import type { StackScreenProps } from '../../navigation/routes';

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>) {
    const { t } = useTranslation();
    const walletQuery = useWalletQuery();

    function openClaimHistory() {
        navigation.popTo('MechanicTabs', { screen: 'History', params: { type: 'claims' } });
    }

    if (walletQuery.data?.openClaimCount === 0) {
        return <DeleteAccountForm balance={walletQuery.data.balance} />;
    }
    return (
        <Screen title={t('account.deletion.title')} dataUpdatedAt={walletQuery.dataUpdatedAt}>
            <ScrollContent>
                <QueryView query={walletQuery}>
                    {({ openClaimCount }) => (
                        <EmptyState
                            icon="hourglass-outline"
                            tone="warning"
                            title={t('account.deletion.openClaims', { count: openClaimCount })}
                            message={t('account.deletion.openClaimsMessage')}
                        >
                            <Button label={t('account.deletion.seeClaims')} onPress={openClaimHistory} />
                            <CallDistributorButton />
                        </EmptyState>
                    )}
                </QueryView>
            </ScrollContent>
        </Screen>
    );
}
