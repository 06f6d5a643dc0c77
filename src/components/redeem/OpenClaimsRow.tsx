import { useTranslation } from 'react-i18next';

import type { Wallet } from '../../services/schema.gen';
import { MenuRow } from '../MenuRow';
import { RowGroup } from '../RowGroup';

interface OpenClaimsRowProps {
    wallet: Wallet;
    onPress: () => void;
}

/** Accounts for the points that have left the balance and are not paid yet. Renders nothing when there are none. */
export function OpenClaimsRow({ wallet: { openClaimCount, openClaimPoints }, onPress }: OpenClaimsRowProps) {
    const { t } = useTranslation();
    if (openClaimCount === 0) {
        return null;
    }
    return (
        <RowGroup>
            <MenuRow
                icon="time-outline"
                tone="warning"
                title={t('redeem.openClaims', { count: openClaimCount })}
                subtitle={t('redeem.awaitingPayment', { count: openClaimPoints })}
                onPress={onPress}
            />
        </RowGroup>
    );
}
