import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_BYTE_COUNT, type FileCheck } from '../../hooks/parts/usePartImport';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import type { PickedFile } from '../../platform/filePicker';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { ListSkeleton } from '../ListSkeleton';
import { Notice } from '../Notice';
import { TextLink } from '../TextLink';
import { formatFileSize } from './fileSize';
import { FormatHelp } from './FormatHelp';
import { ImportPreview } from './ImportPreview';
import { RowErrorList } from './RowErrorList';

interface FileCheckViewProps {
    file: PickedFile;
    check: FileCheck;
    /** Undefined while the file cannot be replaced. */
    onChangeFile: (() => void) | undefined;
}

export function FileCheckView({ file, check, onChangeFile }: FileCheckViewProps) {
    const { t } = useTranslation();
    return (
        <>
            <Card>
                <ListRow
                    isFlush
                    leading={<IconCircle icon="document-text-outline" />}
                    title={file.name}
                    subtitle={formatFileSize(file.byteCount)}
                    trailing={onChangeFile && <TextLink label={t('common.change')} onPress={onChangeFile} />}
                />
            </Card>
            <CheckResult check={check} />
        </>
    );
}

function CheckResult({ check }: { check: FileCheck }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();

    switch (check.status) {
        case 'pending':
            return <ListSkeleton itemCount={4} />;
        case 'passed':
            return <ImportPreview preview={check.preview} />;
        case 'invalidRows':
            return <RowErrorList rowErrors={check.rowErrors} totalCount={check.rowErrorCount} />;
        case 'tooLarge':
            return <Refusal message={t('parts.import.tooLarge', { maxSize: formatFileSize(MAX_IMPORT_BYTE_COUNT) })} />;
        case 'refused':
            return <Refusal message={describeError(check.error)} />;
        case 'interrupted':
            return (
                <Notice
                    tone="warning"
                    title={t('parts.import.notChecked')}
                    message={describeError(check.error)}
                    isAnnounced
                />
            );
    }
}

function Refusal({ message }: { message: string }) {
    const { t } = useTranslation();
    return (
        <>
            <Notice tone="danger" title={t('parts.import.nothingImported')} message={message} isAnnounced />
            <FormatHelp />
        </>
    );
}
