import { useTranslation } from 'react-i18next';

import { BatchCard } from '../../components/batches/BatchCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SearchToggle } from '../../components/SearchToggle';
import { useBatchesQuery } from '../../hooks/batches/useBatches';
import { useSearch } from '../../hooks/useSearch';
import type { TabScreenProps } from '../../navigation/routes';

export function BatchesScreen({ navigation }: TabScreenProps<'Batches'>) {
    const { t } = useTranslation();
    const search = useSearch();
    const query = useBatchesQuery(search.searchQuery);
    const hasNoBatches = !search.isOpen && query.data?.length === 0;
    const hasFooter = !hasNoBatches && !search.isOpen && !query.isLoadingError;

    const newBatchButton = (
        <Button label={t('batches.new')} icon="add" onPress={() => navigation.navigate('NewBatch')} />
    );

    return (
        <Screen
            title={t('tabs.batches')}
            headerActions={!hasNoBatches && <SearchToggle search={search} />}
            toolbar={
                search.isOpen && <SearchField placeholder={t('batches.search')} autoFocus {...search.fieldProps} />
            }
            footer={hasFooter && newBatchButton}
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <PagedList
                query={query}
                layout="cards"
                searchQuery={search.searchQuery}
                renderItem={(batch) => (
                    <BatchCard
                        batch={batch}
                        onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="qr-code-outline"
                        title={t('batches.emptyTitle')}
                        message={t('batches.emptyMessage')}
                    >
                        {newBatchButton}
                    </EmptyState>
                }
            />
        </Screen>
    );
}
