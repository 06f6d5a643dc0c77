import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApiClient } from '../../contexts/ApiContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PickedFile } from '../../platform/filePicker';
import { ApiError, hasErrorCode } from '../../services/apiError';
import { importParts } from '../../services/part.service';
import type { ImportResult, RowError } from '../../services/schema.gen';
import { useAsyncAction } from '../useAsyncAction';

/** `x-max-body-bytes` of `POST /parts/import` in server/openapi.yaml. */
export const MAX_IMPORT_BYTE_COUNT = 10 * 1024 * 1024;

/** What is known about the picked file before anything is imported. Only an `interrupted` check is worth repeating. */
export type FileCheck =
    | { status: 'tooLarge' | 'pending' }
    | { status: 'refused' | 'interrupted'; error: Error }
    | { status: 'invalidRows'; rowErrors: RowError[]; rowErrorCount: number }
    | { status: 'passed'; preview: ImportResult };

export type PartImport = ReturnType<typeof usePartImport>;

/** Picks a file, previews it with a dry run, and imports it. */
export function usePartImport() {
    const api = useApiClient();
    const { pickFile } = useDependencies();
    const [file, setFile] = useState<PickedFile>();

    const previewMutation = useMutation({
        mutationFn: async ({ readBytes }: PickedFile) => importParts(api, await readBytes(), { dryRun: true })
    });
    const importMutation = useMutation({
        mutationFn: async ({ readBytes }: PickedFile) => importParts(api, await readBytes(), { dryRun: false }),
        meta: { invalidates: ['parts', 'batches', 'reports'] }
    });

    function checkFile(pickedFile: PickedFile) {
        setFile(pickedFile);
        importMutation.reset();
        if (!isTooLarge(pickedFile)) {
            previewMutation.mutate(pickedFile);
        }
    }

    const pickAction = useAsyncAction(async () => {
        const pickedFile = await pickFile();
        if (pickedFile) {
            checkFile(pickedFile);
        }
    });

    function getFileCheck(pickedFile: PickedFile): FileCheck {
        if (isTooLarge(pickedFile)) {
            return { status: 'tooLarge' };
        }
        // A part that was saved after the dry run can invalidate a row.
        const hasLateRowErrors = hasErrorCode(importMutation.error, 'import_invalid_rows');
        const error = hasLateRowErrors ? importMutation.error : previewMutation.error;
        if (error) {
            return classifyError(error);
        }
        return previewMutation.data ? { status: 'passed', preview: previewMutation.data } : { status: 'pending' };
    }

    return {
        selection: file && { file, check: getFileCheck(file) },
        isImporting: importMutation.isPending,
        importError: importMutation.error,
        pickError: pickAction.error,
        chooseFile: pickAction.runAction,
        checkFile,
        importFile: importMutation.mutate
    };
}

export function countChangedParts({ createdCount, updatedCount }: ImportResult): number {
    return createdCount + updatedCount;
}

function classifyError(error: Error): FileCheck {
    if (error instanceof ApiError && error.details.rowErrors) {
        const { rowErrors, rowErrorCount = rowErrors.length } = error.details;
        return { status: 'invalidRows', rowErrors, rowErrorCount };
    }
    const isInterrupted = error instanceof ApiError && (error.isResultUnknown || error.code === 'offline');
    return { status: isInterrupted ? 'interrupted' : 'refused', error };
}

function isTooLarge(file: PickedFile): boolean {
    return file.byteCount > MAX_IMPORT_BYTE_COUNT;
}
