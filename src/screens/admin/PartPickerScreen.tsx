import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PartBrowser } from '../../components/parts/PartBrowser';
import { useSearch } from '../../hooks/useSearch';
import type { StackScreenProps } from '../../navigation/routes';

/** Returns an existing or a new part to the New batch form. */
export function PartPickerScreen({ navigation }: StackScreenProps<'PartPicker'>) {
    const { t } = useTranslation();
    const search = useSearch();

    const footer = (
        <Button
            label={t('parts.new')}
            icon="add"
            onPress={() => navigation.navigate('NewPart', { name: search.searchQuery, isForNewBatch: true })}
        />
    );

    return (
        <PartBrowser
            title={t('parts.choose')}
            search={search}
            emptyMessage={t('parts.pickerEmptyMessage')}
            footer={footer}
            onSelect={(part) => navigation.popTo('NewBatch', { part })}
        />
    );
}
