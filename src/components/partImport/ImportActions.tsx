import { useTranslation } from 'react-i18next';

import { countChangedParts, type PartImport } from '../../hooks/parts/usePartImport';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';

interface ImportActionsProps {
    partImport: PartImport;
    /** `partCount` is from the preview: an import that is repeated after a lost response reports no changes. */
    onImported: (partCount: number) => void;
}

/** The next step of an import, under the explanation of its last failure. */
export function ImportActions({ partImport, onImported }: ImportActionsProps) {
    const { t } = useTranslation();
    const { selection, isImporting, importError, pickError, chooseFile, checkFile, importFile } = partImport;
    const changedCount = selection?.check.status === 'passed' ? countChangedParts(selection.check.preview) : 0;

    if (selection?.check.status === 'pending' || selection?.check.status === 'interrupted') {
        const isChecking = selection.check.status === 'pending';
        return (
            <Button
                label={t(isChecking ? 'parts.import.checking' : 'common.retry')}
                icon="refresh"
                isLoading={isChecking}
                onPress={() => checkFile(selection.file)}
            />
        );
    }
    if (selection && changedCount > 0) {
        return (
            <>
                <ErrorNotice error={importError ?? pickError} />
                <Button
                    label={t('parts.import.confirm', { count: changedCount })}
                    isLoading={isImporting}
                    onPress={() => importFile(selection.file, { onSuccess: () => onImported(changedCount) })}
                />
            </>
        );
    }
    return (
        <>
            <ErrorNotice error={pickError} />
            <Button
                label={t(selection ? 'parts.import.chooseAnother' : 'parts.import.choose')}
                icon="folder-open-outline"
                onPress={chooseFile}
            />
        </>
    );
}
