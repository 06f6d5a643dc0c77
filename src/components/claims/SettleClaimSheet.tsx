import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useSettleClaimMutation, type Settlement } from '../../hooks/claims/useClaims';
import { hasErrorCode } from '../../services/apiError';
import { formatRupees } from '../../utils/formatters';
import { Notice } from '../Notice';
import { ReasonSheet } from '../ReasonSheet';
import { listClaimWarnings } from './claimWarnings';
import { UpiDestination } from './UpiDestination';

export function SettleClaimSheet({ settlement, onClose }: { settlement: Settlement; onClose: () => void }) {
    const { t } = useTranslation();
    const { showSuccess, showError } = useToast();
    const settleMutation = useSettleClaimMutation(settlement);
    const { claim, action } = settlement;
    const { upiId, amountPaise } = claim;
    const { name } = claim.mechanic;
    const points = t('common.points', { count: claim.points });

    async function settleClaim(comment: string) {
        try {
            await settleMutation.mutateAsync(comment);
            showSuccess(t(`claims.${action}.success`, { name, points }));
        } catch (error) {
            if (!hasErrorCode(error, 'state_conflict')) {
                throw error;
            }
            // The sheet closes, because it would keep asking the admin to pay a settled claim.
            showError(t('claims.alreadySettled'));
        }
        onClose();
    }

    if (action === 'reject') {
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

    const warnings = listClaimWarnings(claim, t);
    return (
        <ReasonSheet
            title={t('claims.pay.title', { name, amount: amountPaise ? formatRupees(amountPaise) : points })}
            message={t(upiId ? 'claims.pay.upiMessage' : 'claims.pay.collectionMessage')}
            fieldLabel={t('claims.pay.note')}
            placeholder={t(upiId ? 'claims.pay.upiPlaceholder' : 'claims.pay.collectionPlaceholder')}
            hint={t('mechanics.reasonHint')}
            submitLabel={t('claims.pay.action')}
            onSubmit={settleClaim}
            onClose={onClose}
        >
            {warnings[0] && (
                <Notice
                    tone={warnings[0].tone}
                    title={t('claims.warnings.title')}
                    message={warnings.map(({ explanation }) => explanation).join('\n')}
                />
            )}
            {upiId ? <UpiDestination upiId={upiId} payeeName={name} amountPaise={amountPaise} /> : null}
        </ReasonSheet>
    );
}
