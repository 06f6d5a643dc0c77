import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useTextField, type FieldBinding } from '../hooks/useTextField';
import { FieldLayout } from './FieldLayout';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps<Values extends FieldValues> extends FieldBinding<Values>, InputBoxProps {
    label: string;
    labelAction?: ReactNode;
    hint?: string;
}

export function TextField<Values extends FieldValues>({
    form,
    name,
    nextField,
    label,
    labelAction,
    hint,
    ...inputBoxProps
}: TextFieldProps<Values>) {
    const { inputProps, errorMessage } = useTextField({ form, name, nextField });
    return (
        <FieldLayout label={label} labelAction={labelAction} hint={hint} errorMessage={errorMessage}>
            <InputBox aria-label={label} isInvalid={errorMessage !== undefined} {...inputProps} {...inputBoxProps} />
        </FieldLayout>
    );
}
