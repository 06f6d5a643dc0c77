import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Claim } from '../../services/schema.gen';
import { formatRupees } from '../../utils/formatters';
import { DetailRow } from '../DetailRow';
import { RowGroup } from '../RowGroup';

/** What is paid and where. `children` are further rows. */
export function PayoutDetails({
    amountPaise,
    upiId,
    children
}: PropsWithChildren<Pick<Claim, 'amountPaise' | 'upiId'>>) {
    const { t } = useTranslation();
    return (
        <RowGroup>
            {amountPaise ? <DetailRow label={t('redeem.youReceive')} value={formatRupees(amountPaise)} /> : null}
            <DetailRow
                label={t(upiId ? 'redeem.upi' : 'redeem.payment')}
                value={upiId ?? t('redeem.collectInPerson')}
            />
            {children}
        </RowGroup>
    );
}
