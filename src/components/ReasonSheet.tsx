import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useValidatedForm } from '../hooks/useValidatedForm';
import { createOptionalTextSchema, createRequiredTextSchema, maxLengths } from '../utils/validation';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

const requiredSchema = v.object({ reason: createRequiredTextSchema(maxLengths.reason) });
const optionalSchema = v.object({ reason: createOptionalTextSchema(maxLengths.note) });

interface ReasonSheetProps extends PropsWithChildren {
    title: string;
    message?: string;
    /** Defaults to "Reason". */
    fieldLabel?: string;
    placeholder?: string;
    hint?: string;
    isRequired?: boolean;
    submitLabel: string;
    isDestructive?: boolean;
    onSubmit: (text: string) => Promise<unknown>;
    onClose: () => void;
}

/** Confirms an action together with one text: a reason or a note. `children` appear above the field. */
export function ReasonSheet({
    fieldLabel,
    placeholder,
    hint,
    isRequired,
    onSubmit,
    children,
    ...sheetProps
}: ReasonSheetProps) {
    const { t } = useTranslation();
    const label = fieldLabel ?? t('common.reason');
    const form = useValidatedForm({
        schema: isRequired ? requiredSchema : optionalSchema,
        defaultValues: { reason: '' },
        onSubmit: ({ reason }) => onSubmit(reason)
    });

    return (
        <FormSheet form={form} {...sheetProps}>
            {children}
            <TextField
                form={form}
                name="reason"
                label={isRequired ? label : t('common.optional', { label })}
                placeholder={placeholder}
                hint={hint}
                multiline
            />
        </FormSheet>
    );
}
