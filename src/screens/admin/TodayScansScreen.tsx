import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanRow } from '../../components/adminHome/ScanRow';
import { ScanSheet } from '../../components/adminHome/ScanSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SearchToggle } from '../../components/SearchToggle';
import { useTodayScansQuery } from '../../hooks/adminHome/useTodayScansQuery';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSearch } from '../../hooks/useSearch';
import type { StackScreenProps } from '../../navigation/routes';
import type { Scan } from '../../services/schema.gen';

export function TodayScansScreen({ navigation }: StackScreenProps<'TodayScans'>) {
    const { t } = useTranslation();
    const { formatLocalDate, toLocalDate } = useDateFormatter();
    const search = useSearch();
    const query = useTodayScansQuery(search.searchQuery);
    const [selectedScan, setSelectedScan] = useState<Scan>();

    const emptyState = (
        <EmptyState
            icon="qr-code-outline"
            title={t('adminHome.todayScans.emptyTitle')}
            message={t('adminHome.todayScans.emptyMessage')}
        >
            <Button
                label={t('adminHome.todayScans.openReports')}
                variant="secondary"
                onPress={() => navigation.navigate('Reports')}
            />
        </EmptyState>
    );

    return (
        <Screen
            title={t('adminHome.todayScans.title')}
            headerActions={<SearchToggle search={search} />}
            toolbar={
                search.isOpen && (
                    <SearchField placeholder={t('adminHome.todayScans.search')} autoFocus {...search.fieldProps} />
                )
            }
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <PagedList
                query={query}
                searchQuery={search.searchQuery}
                // Offline, the cached list can be that of an earlier day.
                getSectionTitle={(scan) =>
                    formatLocalDate(toLocalDate(scan.createdAt), { weekday: 'long', month: 'long' })
                }
                renderItem={(scan) => <ScanRow scan={scan} onPress={() => setSelectedScan(scan)} />}
                emptyState={emptyState}
            />
            {selectedScan && <ScanSheet scan={selectedScan} onClose={() => setSelectedScan(undefined)} />}
        </Screen>
    );
}
