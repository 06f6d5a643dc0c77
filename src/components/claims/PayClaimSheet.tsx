import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../contexts/ApiContext';
import { useOpenClaimQuery } from '../../hooks/claims/useClaims';
import type { AdminClaim } from '../../services/schema.gen';
import { formatRupees } from '../../utils/formatters';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ReasonSheet } from '../ReasonSheet';
import { Text } from '../Text';
import { listClaimWarnings } from './claimWarnings';
import { UpiDestination } from './UpiDestination';

interface PayClaimSheetProps {
    claim: AdminClaim;
    /** True while this sheet's own request is pending or has succeeded. */
    isSubmitted: boolean;
    onSubmit: (note: string) => Promise<unknown>;
    onAlreadySettled: () => void;
    onClose: () => void;
}

/** The money moves before "Mark paid", so the sheet asks for payment only once the server confirms an open claim. */
export function PayClaimSheet({ claim, isSubmitted, onSubmit, onAlreadySettled, onClose }: PayClaimSheetProps) {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const { data: openClaim, isError, refetch } = useOpenClaimQuery(claim);
    const { points, amountPaise, upiId, mechanic } = claim;
    const amount = amountPaise ? formatRupees(amountPaise) : t('common.points', { count: points });

    const isAlreadySettled = openClaim === null && !isSubmitted;
    const reportAlreadySettled = useEffectEvent(onAlreadySettled);
    useEffect(() => {
        if (isAlreadySettled) {
            reportAlreadySettled();
        }
    }, [isAlreadySettled]);

    function renderInstructions() {
        if (isError || isOffline) {
            return (
                <Notice
                    tone="warning"
                    title={t('claims.pay.uncheckedTitle')}
                    message={t('claims.pay.unchecked')}
                    isAnnounced
                >
                    <Button label={t('common.retry')} variant="secondary" isCompact onPress={() => void refetch()} />
                </Notice>
            );
        }
        return openClaim ? (
            <PaymentInstructions claim={openClaim} />
        ) : (
            <Notice tone="neutral" message={t('claims.pay.checking')} />
        );
    }

    return (
        <ReasonSheet
            title={t('claims.pay.title', { name: mechanic.name, amount })}
            fieldLabel={t('claims.pay.note')}
            placeholder={t(upiId ? 'claims.pay.upiPlaceholder' : 'claims.pay.collectionPlaceholder')}
            hint={t('mechanics.reasonHint')}
            submitLabel={t('claims.pay.action')}
            onSubmit={onSubmit}
            onClose={onClose}
        >
            {renderInstructions()}
        </ReasonSheet>
    );
}

function PaymentInstructions({ claim }: { claim: AdminClaim }) {
    const { t } = useTranslation();
    const { upiId, amountPaise, mechanic } = claim;
    const warnings = listClaimWarnings(claim, t);

    return (
        <>
            <Text color="textMuted">{t(upiId ? 'claims.pay.upiMessage' : 'claims.pay.collectionMessage')}</Text>
            {warnings[0] && (
                <Notice
                    tone={warnings[0].tone}
                    title={t('claims.warnings.title')}
                    message={warnings.map(({ explanation }) => explanation).join('\n')}
                />
            )}
            {upiId ? <UpiDestination upiId={upiId} payeeName={mechanic.name} amountPaise={amountPaise} /> : null}
        </>
    );
}
