import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { FraudAlertCard } from '../../components/fraudAlerts/FraudAlertCard';
import { SuspendFromAlertSheet } from '../../components/fraudAlerts/SuspendFromAlertSheet';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SearchToggle } from '../../components/SearchToggle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFraudAlertsQuery } from '../../hooks/fraudAlerts/useFraudAlerts';
import { useSearch } from '../../hooks/useSearch';
import type { FraudAlert, FraudAlertStatus, FraudAlertType } from '../../services/schema.gen';

type TypeFilter = FraudAlertType | 'all';

const statuses: FraudAlertStatus[] = ['open', 'actioned', 'dismissed'];
const typeFilters: TypeFilter[] = ['all', 'repeat_claim', 'unknown_code', 'voided_code', 'rapid_scans'];

export function FraudAlertsScreen() {
    const { t } = useTranslation();
    const search = useSearch();
    const [status, setStatus] = useState<FraudAlertStatus>('open');
    const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
    const [alertToAction, setAlertToAction] = useState<FraudAlert>();
    const query = useFraudAlertsQuery(
        { status, type: typeFilter === 'all' ? undefined : typeFilter },
        search.searchQuery
    );

    const toolbar = (
        <>
            {search.isOpen && <SearchField placeholder={t('fraudAlerts.search')} autoFocus {...search.fieldProps} />}
            <SegmentedControl
                options={statuses.map((value) => ({ value, label: t(`fraudAlerts.status.${value}`) }))}
                selectedValue={status}
                onSelect={setStatus}
            />
            <ChipGroup
                options={typeFilters.map((value) => ({ value, label: t(`fraudAlerts.type.${value}`) }))}
                selectedValue={typeFilter}
                onSelect={setTypeFilter}
            />
        </>
    );

    return (
        <Screen
            title={t('fraudAlerts.title')}
            headerActions={<SearchToggle search={search} />}
            toolbar={toolbar}
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <PagedList
                query={query}
                layout="cards"
                scrollResetKey={status + typeFilter}
                searchQuery={search.searchQuery}
                renderItem={(alert) => <FraudAlertCard alert={alert} onSuspend={setAlertToAction} />}
                emptyState={
                    <EmptyState
                        icon="shield-checkmark-outline"
                        title={t(typeFilter === 'all' ? 'fraudAlerts.emptyTitle' : 'fraudAlerts.emptyTypeTitle')}
                        message={t(`fraudAlerts.emptyMessage.${status}`)}
                    />
                }
            />
            {alertToAction && (
                <SuspendFromAlertSheet alert={alertToAction} onClose={() => setAlertToAction(undefined)} />
            )}
        </Screen>
    );
}
