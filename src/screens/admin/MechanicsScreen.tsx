import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MechanicListRow } from '../../components/mechanics/MechanicListRow';
import { canBeApproved } from '../../components/mechanics/RegistrationActions';
import { RegistrationCard } from '../../components/mechanics/RegistrationCard';
import { RejectMechanicSheet } from '../../components/mechanics/sheets/RejectMechanicSheet';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SearchToggle } from '../../components/SearchToggle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSummaryQuery } from '../../hooks/adminHome/useSummaryQuery';
import { listedStatuses, useMechanicsQuery, type ListedStatus } from '../../hooks/mechanics/useMechanicQueries';
import { useTabSearch } from '../../hooks/useTabSearch';
import type { TabScreenProps } from '../../navigation/routes';
import type { Mechanic } from '../../services/schema.gen';
import { formatCountLabel } from '../../utils/countLabel';

const emptyIcons: Record<ListedStatus, IconName> = {
    pending: 'checkmark-done-outline',
    active: 'people-outline',
    rejected: 'person-remove-outline',
    suspended: 'shield-checkmark-outline'
};

export function MechanicsScreen({ navigation, route }: TabScreenProps<'Mechanics'>) {
    const { t } = useTranslation();
    const search = useTabSearch();
    const pendingCount = useSummaryQuery().data?.pendingRegistrationCount;
    // Fixed at mount, so that deciding the last registration does not switch the list.
    const [initialStatus] = useState<ListedStatus>(pendingCount === 0 ? 'active' : 'pending');
    const selectedStatus = route.params?.status ?? initialStatus;
    // A search covers all four lists: the admin rarely knows a caller's status.
    const statusFilter = search.isOpen ? undefined : selectedStatus;
    const query = useMechanicsQuery(statusFilter, search.searchQuery);
    const [mechanicToReject, setMechanicToReject] = useState<Mechanic>();
    const showsRegistrations = canBeApproved(statusFilter);

    const openAddMechanic = () => navigation.navigate('AddMechanic');

    const headerActions = (
        <>
            <SearchToggle search={search} />
            <IconButton icon="person-add-outline" label={t('mechanics.add.title')} onPress={openAddMechanic} />
        </>
    );
    const toolbar = search.isOpen ? (
        <SearchField placeholder={t('mechanics.search')} autoFocus {...search.fieldProps} />
    ) : (
        <SegmentedControl
            options={listedStatuses.map((value) => ({
                value,
                label: formatCountLabel(t(`mechanics.status.${value}`), value === 'pending' ? pendingCount : 0)
            }))}
            selectedValue={selectedStatus}
            onSelect={(status) => navigation.setParams({ status })}
        />
    );
    const emptyState = (
        <EmptyState
            icon={emptyIcons[selectedStatus]}
            title={t(`mechanics.empty.${selectedStatus}.title`)}
            message={t(`mechanics.empty.${selectedStatus}.message`)}
        >
            {selectedStatus === 'active' && (
                <Button label={t('mechanics.add.title')} icon="add" onPress={openAddMechanic} />
            )}
        </EmptyState>
    );

    return (
        <Screen
            title={t('tabs.mechanics')}
            headerActions={headerActions}
            toolbar={toolbar}
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <PagedList
                key={statusFilter}
                query={query}
                layout={showsRegistrations ? 'cards' : 'rows'}
                searchQuery={search.searchQuery}
                renderItem={(mechanic) =>
                    showsRegistrations ? (
                        <RegistrationCard mechanic={mechanic} onReject={setMechanicToReject} />
                    ) : (
                        <MechanicListRow mechanic={mechanic} isInMixedList={search.isOpen} />
                    )
                }
                emptyState={emptyState}
            />
            {mechanicToReject && (
                <RejectMechanicSheet mechanic={mechanicToReject} onClose={() => setMechanicToReject(undefined)} />
            )}
        </Screen>
    );
}
