import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { PrintSkeleton } from '../../components/print/PrintSkeleton';
import { PrintView } from '../../components/print/PrintView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useBatchQuery } from '../../hooks/batches/useBatchQuery';
import { usePrintSetupQuery } from '../../hooks/print/usePrintSetupQuery';
import type { StackScreenProps } from '../../navigation/routes';

export function PrintScreen({ route }: StackScreenProps<'Print'>) {
    const { t } = useTranslation();
    const batchQuery = useBatchQuery(route.params.batchId);
    const setupQuery = usePrintSetupQuery(route.params.batchId);

    if (batchQuery.data && setupQuery.data) {
        return <PrintView batch={batchQuery.data} setup={setupQuery.data} dataUpdatedAt={batchQuery.dataUpdatedAt} />;
    }
    const pendingQuery = batchQuery.data ? setupQuery : batchQuery;
    return (
        <Screen title={t('print.title')} dataUpdatedAt={batchQuery.dataUpdatedAt}>
            <ScrollContent>
                {pendingQuery.error ? (
                    <ErrorState error={pendingQuery.error} onRetry={() => void pendingQuery.refetch()} />
                ) : (
                    <PrintSkeleton />
                )}
            </ScrollContent>
        </Screen>
    );
}
