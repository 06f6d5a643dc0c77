import { useTranslation } from 'react-i18next';

import { FileCheckView } from '../../components/partImport/FileCheckView';
import { FormatHelp } from '../../components/partImport/FormatHelp';
import { ImportActions } from '../../components/partImport/ImportActions';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { usePartImport } from '../../hooks/parts/usePartImport';
import type { StackScreenProps } from '../../navigation/routes';

export function ImportPartsScreen({ navigation }: StackScreenProps<'ImportParts'>) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const partImport = usePartImport();
    const { selection, isImporting, chooseFile } = partImport;

    function finishImport(partCount: number) {
        showSuccess(t('parts.import.done', { count: partCount }));
        navigation.goBack();
    }

    return (
        <Screen
            title={t('parts.import.title')}
            footer={<ImportActions partImport={partImport} onImported={finishImport} />}
        >
            <ScrollContent>
                {selection ? (
                    <FileCheckView {...selection} onChangeFile={isImporting ? undefined : chooseFile} />
                ) : (
                    <>
                        <Text color="textMuted">{t('parts.import.intro')}</Text>
                        <FormatHelp />
                    </>
                )}
            </ScrollContent>
        </Screen>
    );
}
