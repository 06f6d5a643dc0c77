import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchMenuSheet } from '../../components/batches/BatchMenuSheet';
import { BatchOverview } from '../../components/batches/BatchOverview';
import { CodeList } from '../../components/batches/CodeList';
import { CodeSheet } from '../../components/batches/CodeSheet';
import { VoidBatchSheet } from '../../components/batches/VoidBatchSheet';
import { VoidCodeSheet } from '../../components/batches/VoidCodeSheet';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { radii } from '../../constants/theme';
import { useBatchQuery } from '../../hooks/batches/useBatchQuery';
import type { StackScreenProps } from '../../navigation/routes';
import type { Code } from '../../services/schema.gen';

type Sheet = { type: 'menu' | 'voidBatch' } | { type: 'code' | 'voidCode'; code: Code };

export function BatchDetailScreen({ route }: StackScreenProps<'BatchDetail'>) {
    const { t } = useTranslation();
    const { data: batch, error, dataUpdatedAt, refetch } = useBatchQuery(route.params.batchId);
    const [sheet, setSheet] = useState<Sheet>();
    const closeSheet = () => setSheet(undefined);

    if (!batch) {
        return (
            <Screen title={t('batches.batch')}>
                <ScrollContent>
                    {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <BatchSkeleton />}
                </ScrollContent>
            </Screen>
        );
    }

    const menuButton = (
        <IconButton
            icon="ellipsis-horizontal"
            label={t('batches.actions')}
            onPress={() => setSheet({ type: 'menu' })}
        />
    );

    return (
        <Screen title={batch.name} headerActions={menuButton} dataUpdatedAt={dataUpdatedAt}>
            <CodeList
                batchId={batch.id}
                overview={<BatchOverview batch={batch} />}
                onSelect={(code) => setSheet({ type: 'code', code })}
                onRefresh={refetch}
            />
            {sheet?.type === 'menu' && (
                <BatchMenuSheet batch={batch} onVoid={() => setSheet({ type: 'voidBatch' })} onClose={closeSheet} />
            )}
            {sheet?.type === 'voidBatch' && <VoidBatchSheet batch={batch} onClose={closeSheet} />}
            {sheet?.type === 'code' && (
                <CodeSheet
                    code={sheet.code}
                    onVoid={() => setSheet({ ...sheet, type: 'voidCode' })}
                    onClose={closeSheet}
                />
            )}
            {sheet?.type === 'voidCode' && (
                <VoidCodeSheet code={sheet.code} pointsEach={batch.pointsEach} onClose={closeSheet} />
            )}
        </Screen>
    );
}

function BatchSkeleton() {
    return (
        <>
            <Skeleton height={162} radius={radii.card} />
            <Skeleton height={136} radius={radii.card} />
            <ListSkeleton itemCount={4} />
        </>
    );
}
