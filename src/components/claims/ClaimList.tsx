import { useState, type ComponentProps } from 'react';

import type { Settlement } from '../../hooks/claims/useClaims';
import type { AdminClaim } from '../../services/schema.gen';
import { PagedList } from '../PagedList';
import { ClaimCard } from './ClaimCard';
import { SettleClaimSheet } from './SettleClaimSheet';

type ClaimListProps = Omit<ComponentProps<typeof PagedList<AdminClaim>>, 'renderItem' | 'layout'>;

export function ClaimList(listProps: ClaimListProps) {
    // Held above the cards: a refetch can remove the claim while its sheet shows an error.
    const [settlement, setSettlement] = useState<Settlement>();

    return (
        <>
            <PagedList
                layout="cards"
                renderItem={(claim) => <ClaimCard claim={claim} onSettle={setSettlement} />}
                {...listProps}
            />
            {settlement && <SettleClaimSheet settlement={settlement} onClose={() => setSettlement(undefined)} />}
        </>
    );
}
