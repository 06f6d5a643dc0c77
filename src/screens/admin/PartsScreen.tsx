import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { PartBrowser } from '../../components/parts/PartBrowser';
import { useSearch } from '../../hooks/useSearch';
import type { StackScreenProps } from '../../navigation/routes';

export function PartsScreen({ navigation }: StackScreenProps<'Parts'>) {
    const { t } = useTranslation();
    const search = useSearch();

    const footer = (
        <EqualColumns>
            <Button
                label={t('parts.import.action')}
                icon="document-text-outline"
                variant="secondary"
                onPress={() => navigation.navigate('ImportParts')}
            />
            <Button label={t('parts.new')} icon="add" onPress={() => navigation.navigate('NewPart')} />
        </EqualColumns>
    );

    return (
        <PartBrowser
            title={t('parts.title')}
            search={search}
            emptyMessage={t('parts.emptyMessage')}
            footer={footer}
            onSelect={(part) => navigation.navigate('EditPart', { partId: part.id })}
        />
    );
}
