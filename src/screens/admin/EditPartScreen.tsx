import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { MenuRow } from '../../components/MenuRow';
import { PartForm } from '../../components/parts/PartForm';
import { PartFormSkeleton } from '../../components/parts/PartFormSkeleton';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useEditablePartQuery } from '../../hooks/parts/useParts';
import type { StackScreenProps } from '../../navigation/routes';

export function EditPartScreen({ navigation, route }: StackScreenProps<'EditPart'>) {
    const { t } = useTranslation();
    const { data: part, error, refetch } = useEditablePartQuery(route.params.partId);

    if (!part) {
        return (
            <Screen title={t('parts.edit')}>
                <ScrollContent>
                    {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <PartFormSkeleton />}
                </ScrollContent>
            </Screen>
        );
    }
    return (
        <PartForm initialValues={part} onSaved={() => navigation.goBack()}>
            <RowGroup>
                <MenuRow
                    icon="qr-code-outline"
                    title={t('batches.newBatchOfPart')}
                    onPress={() => navigation.navigate('NewBatch', { part })}
                />
            </RowGroup>
        </PartForm>
    );
}
