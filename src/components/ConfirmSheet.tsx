import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface ConfirmSheetProps extends PropsWithChildren {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    /** The sheet shows progress until a returned promise settles, and the error if it rejects. */
    onConfirm: () => unknown;
    onClose: () => void;
}

export function ConfirmSheet({
    confirmLabel,
    cancelLabel,
    isDestructive,
    onConfirm,
    onClose,
    ...sheetProps
}: ConfirmSheetProps) {
    const { t } = useTranslation();
    const { runAction, isRunning, error } = useAsyncAction(onConfirm);

    // Closing during the request would hide its outcome.
    function closeWhenIdle() {
        if (!isRunning) {
            onClose();
        }
    }

    const footer = (
        <>
            <ErrorNotice error={error} />
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={isRunning}
                onPress={runAction}
            />
            <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={closeWhenIdle} />
        </>
    );
    return <BottomSheet footer={footer} onClose={closeWhenIdle} {...sheetProps} />;
}
