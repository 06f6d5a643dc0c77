import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { useDistributorQuery } from '../useDistributorQuery';

/** Returns a function that opens the phone's share sheet with the invite text. */
export function useShareInvite(referralCode: string): () => void {
    const { t } = useTranslation();
    const { shareText } = useDependencies();
    const { showError } = useToast();
    const distributorName = useDistributorQuery().data?.name ?? t('refer.myDistributor');

    return () => {
        shareText(t('refer.invite', { referralCode, distributorName })).catch(() => showError(t('refer.shareFailed')));
    };
}
