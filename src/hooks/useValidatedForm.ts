import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { GenericSchema } from 'valibot';

import { ApiError, type ApiErrorCode } from '../services/apiError';
import { playHaptic } from '../utils/haptics';
import { useAsyncAction } from './useAsyncAction';
import { useErrorDescriber } from './useErrorDescriber';

/** Conflicts that concern one field, and are shown beside it when the form has that field. */
const conflictFieldNames: Partial<Record<ApiErrorCode, string>> = {
    mobile_taken: 'mobile',
    sku_taken: 'sku',
    barcode_taken: 'barcode',
    insufficient_balance: 'points'
};

export interface FormSubmission {
    submitForm: () => void;
    isSubmitting: boolean;
    /** The last failure that concerns no single field, or null. */
    submitError: unknown;
    hasUnsavedInput: boolean;
}

interface ValidatedFormOptions<Input, Output> {
    schema: GenericSchema<Input, Output>;
    defaultValues: NoInfer<Input & DefaultValues<Input>>;
    onSubmit: (values: Output) => unknown;
}

/** A react-hook-form form that also shows the server's field errors beside their fields. */
export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>({
    schema,
    defaultValues,
    onSubmit
}: ValidatedFormOptions<Input, Output>) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const form = useForm<Input, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });
    const { isDirty, isSubmitSuccessful } = form.formState;

    function getFieldErrors(error: ApiError): [name: string, message: string][] {
        const conflictFieldName = conflictFieldNames[error.code];
        if (conflictFieldName) {
            return [[conflictFieldName, describeError(error)]];
        }
        return Object.entries(error.details.fieldErrors ?? {}).map(([name, code]) => [name, t(`fieldErrors.${code}`)]);
    }

    async function submitValues(values: Output) {
        Keyboard.dismiss();
        try {
            await onSubmit(values);
        } catch (error) {
            playHaptic('error');
            const fieldErrors = error instanceof ApiError ? getFieldErrors(error) : [];
            const visibleErrors = fieldErrors.filter(([name]) => name in defaultValues);
            if (visibleErrors.length === 0) {
                throw error;
            }
            for (const [name, message] of visibleErrors) {
                form.setError(name as Path<Input>, { message }, { shouldFocus: true });
            }
        }
    }

    const { runAction, isRunning, error } = useAsyncAction(form.handleSubmit(submitValues));
    const submission: FormSubmission = {
        submitForm: runAction,
        isSubmitting: isRunning,
        submitError: error,
        hasUnsavedInput: isDirty && !isRunning && !isSubmitSuccessful
    };
    return { ...form, ...submission };
}
