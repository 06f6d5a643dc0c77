import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClaimsQuery } from '../../hooks/claims/useClaims';
import { useFraudAlertsQuery } from '../../hooks/fraudAlerts/useFraudAlerts';
import { useMechanicHistoryQuery } from '../../hooks/mechanics/useMechanicQueries';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { FraudAlert } from '../../services/schema.gen';
import { ClaimList } from '../claims/ClaimList';
import { EmptyState } from '../EmptyState';
import { FraudAlertCard } from '../fraudAlerts/FraudAlertCard';
import { SuspendFromAlertSheet } from '../fraudAlerts/SuspendFromAlertSheet';
import { HistoryRow } from '../history/HistoryRow';
import { PagedList } from '../PagedList';

interface ActivityListProps {
    mechanicId: string;
    header: ReactNode;
    onRefresh: () => Promise<unknown>;
}

const emptyIcons = {
    history: 'qr-code-outline',
    claims: 'wallet-outline',
    alerts: 'shield-checkmark-outline'
} as const;

export function MechanicHistoryList({ mechanicId, ...listProps }: ActivityListProps) {
    const { formatDay } = useDateFormatter();
    const query = useMechanicHistoryQuery(mechanicId);

    return (
        <PagedList
            query={query}
            getSectionTitle={(item) => formatDay(item.createdAt)}
            renderItem={(item) => <HistoryRow item={item} isGroupedByDay />}
            emptyState={<EmptyActivity section="history" />}
            {...listProps}
        />
    );
}

export function MechanicClaimList({ mechanicId, ...listProps }: ActivityListProps) {
    const query = useClaimsQuery({ mechanicId });
    return <ClaimList query={query} emptyState={<EmptyActivity section="claims" />} {...listProps} />;
}

export function MechanicAlertList({ mechanicId, ...listProps }: ActivityListProps) {
    const query = useFraudAlertsQuery({ mechanicId });
    const [alertToAction, setAlertToAction] = useState<FraudAlert>();

    return (
        <>
            <PagedList
                query={query}
                layout="cards"
                renderItem={(alert) => <FraudAlertCard alert={alert} onSuspend={setAlertToAction} />}
                emptyState={<EmptyActivity section="alerts" />}
                {...listProps}
            />
            {alertToAction && (
                <SuspendFromAlertSheet alert={alertToAction} onClose={() => setAlertToAction(undefined)} />
            )}
        </>
    );
}

function EmptyActivity({ section }: { section: keyof typeof emptyIcons }) {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon={emptyIcons[section]}
            title={t(`mechanics.empty.${section}.title`)}
            message={t(`mechanics.empty.${section}.message`)}
        />
    );
}
