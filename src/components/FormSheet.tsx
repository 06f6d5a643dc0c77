import type { PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import type { FormSubmission } from '../hooks/useValidatedForm';
import { BottomSheet } from './BottomSheet';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps extends PropsWithChildren {
    title: string;
    message?: string;
    form: FormSubmission;
    submitLabel: string;
    isDestructive?: boolean;
    onShow?: () => void;
    onClose: () => void;
}

/** A short form in a bottom sheet. A stray tap on the backdrop never discards its input. */
export function FormSheet({ form, submitLabel, isDestructive, onClose, ...sheetProps }: FormSheetProps) {
    function closeWhenIdle() {
        if (!form.isSubmitting) {
            onClose();
        }
    }

    return (
        <BottomSheet
            footer={<SubmitButton form={form} label={submitLabel} isDestructive={isDestructive} />}
            onClose={closeWhenIdle}
            onBackdropPress={form.hasUnsavedInput ? () => Keyboard.dismiss() : closeWhenIdle}
            {...sheetProps}
        />
    );
}
