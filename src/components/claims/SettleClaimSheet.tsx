import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useSettleClaimMutation, type Settlement } from '../../hooks/claims/useClaims';
import { hasErrorCode } from '../../services/apiError';
import { ReasonSheet } from '../ReasonSheet';
import { PayClaimSheet } from './PayClaimSheet';

export function SettleClaimSheet({ settlement, onClose }: { settlement: Settlement; onClose: () => void }) {
    const { t } = useTranslation();
    const { showSuccess, showError } = useToast();
    const settleMutation = useSettleClaimMutation(settlement);
    const { claim, action } = settlement;
    const { name } = claim.mechanic;
    const points = t('common.points', { count: claim.points });

    function closeAsAlreadySettled() {
        showError(t('claims.alreadySettled'));
        onClose();
    }

    async function settleClaim(comment: string) {
        try {
            await settleMutation.mutateAsync(comment);
            showSuccess(t(`claims.${action}.success`, { name, points }));
            onClose();
        } catch (error) {
            if (!hasErrorCode(error, 'state_conflict')) {
                throw error;
            }
            closeAsAlreadySettled();
        }
    }

    if (action === 'pay') {
        return (
            <PayClaimSheet
                claim={claim}
                isSubmitted={settleMutation.isPending || settleMutation.isSuccess}
                onSubmit={settleClaim}
                onAlreadySettled={closeAsAlreadySettled}
                onClose={onClose}
            />
        );
    }
    return (
        <ReasonSheet
            title={t('claims.reject.title', { points })}
            message={t('claims.reject.message', { name })}
            placeholder={t('claims.reject.placeholder')}
            hint={t('mechanics.reasonHint')}
            isRequired
            submitLabel={t('claims.reject.submit')}
            isDestructive
            onSubmit={settleClaim}
            onClose={onClose}
        />
    );
}
