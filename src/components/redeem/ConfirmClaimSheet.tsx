import { useTranslation } from 'react-i18next';

import type { ClaimDraft } from '../../hooks/redeem/useClaimFlow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDistributorQuery } from '../../hooks/useDistributorQuery';
import { ConfirmSheet } from '../ConfirmSheet';
import { DetailRow } from '../DetailRow';
import { PayoutDetails } from './PayoutDetails';

interface ConfirmClaimSheetProps extends ClaimDraft {
    onConfirm: () => Promise<void>;
    onClose: () => void;
}

export function ConfirmClaimSheet({ points, remainingBalance, onConfirm, onClose }: ConfirmClaimSheetProps) {
    const { t } = useTranslation();
    const { upiId } = useCurrentUser();
    const paisePerPoint = useDistributorQuery().data?.paisePerPoint;

    return (
        <ConfirmSheet
            title={t('redeem.confirmTitle', { count: points })}
            message={t('redeem.confirmMessage')}
            confirmLabel={t('redeem.confirm')}
            onConfirm={onConfirm}
            onClose={onClose}
        >
            <PayoutDetails amountPaise={paisePerPoint && points * paisePerPoint} upiId={upiId}>
                <DetailRow
                    label={t('redeem.remainingBalance')}
                    value={t('common.points', { count: remainingBalance })}
                />
            </PayoutDetails>
        </ConfirmSheet>
    );
}
