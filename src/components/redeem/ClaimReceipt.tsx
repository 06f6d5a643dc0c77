import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Claim } from '../../services/schema.gen';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';
import { DetailRow } from '../DetailRow';
import { EmptyState } from '../EmptyState';
import { ClaimStatusPill } from '../history/ClaimStatusPill';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { PayoutDetails } from './PayoutDetails';

interface ClaimReceiptProps {
    claim: Claim;
    onDone: () => void;
    onOpenClaims: () => void;
}

export function ClaimReceipt({ claim, onDone, onOpenClaims }: ClaimReceiptProps) {
    const { t } = useTranslation();
    const title = t('redeem.sent.title');
    const message = t('redeem.sent.message', { count: claim.points });
    useAnnouncement(`${title}. ${message}`);

    const footer = (
        <EqualColumns>
            <Button label={t('redeem.myClaims')} variant="secondary" onPress={onOpenClaims} />
            <Button label={t('common.done')} onPress={onDone} />
        </EqualColumns>
    );

    return (
        <Screen title={t('redeem.title')} footer={footer}>
            <ScrollContent>
                <EmptyState icon="checkmark-circle" tone="success" title={title} message={message} />
                <PayoutDetails amountPaise={claim.amountPaise} upiId={claim.upiId}>
                    <DetailRow label={t('redeem.status')} value={<ClaimStatusPill status={claim.status} />} />
                </PayoutDetails>
            </ScrollContent>
        </Screen>
    );
}
