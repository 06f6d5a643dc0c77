import { useTranslation } from 'react-i18next';

import { ClaimList } from '../../components/claims/ClaimList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SearchToggle } from '../../components/SearchToggle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSummaryQuery } from '../../hooks/adminHome/useSummaryQuery';
import { useClaimsQuery } from '../../hooks/claims/useClaims';
import { useTabSearch } from '../../hooks/useTabSearch';
import type { TabScreenProps } from '../../navigation/routes';
import type { ClaimStatus } from '../../services/schema.gen';
import { formatCountLabel } from '../../utils/countLabel';

const statuses: ClaimStatus[] = ['open', 'paid', 'rejected'];

export function ClaimsScreen({ navigation, route }: TabScreenProps<'Claims'>) {
    const { t } = useTranslation();
    const search = useTabSearch();
    const selectedStatus = route.params?.status ?? 'open';
    const query = useClaimsQuery({ status: selectedStatus }, search.searchQuery);
    const openCount = useSummaryQuery().data?.openClaimCount;

    const toolbar = (
        <>
            {search.isOpen && <SearchField placeholder={t('mechanics.search')} autoFocus {...search.fieldProps} />}
            <SegmentedControl
                options={statuses.map((value) => ({
                    value,
                    label: formatCountLabel(t(`history.claimStatus.${value}`), value === 'open' ? openCount : 0)
                }))}
                selectedValue={selectedStatus}
                onSelect={(status) => navigation.setParams({ status })}
            />
        </>
    );

    return (
        <Screen
            title={t('tabs.claims')}
            headerActions={<SearchToggle search={search} />}
            toolbar={toolbar}
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <ClaimList
                key={selectedStatus}
                query={query}
                searchQuery={search.searchQuery}
                emptyState={
                    <EmptyState
                        icon={selectedStatus === 'open' ? 'checkmark-done-outline' : 'wallet-outline'}
                        title={t(`claims.empty.${selectedStatus}.title`)}
                        message={t(`claims.empty.${selectedStatus}.message`)}
                    />
                }
            />
        </Screen>
    );
}
