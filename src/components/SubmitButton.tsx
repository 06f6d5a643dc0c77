import type { FormSubmission } from '../hooks/useValidatedForm';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface SubmitButtonProps {
    form: FormSubmission;
    label: string;
    isDestructive?: boolean;
}

/** A form's button, under the explanation of its last failure. */
export function SubmitButton({ form, label, isDestructive }: SubmitButtonProps) {
    return (
        <>
            <ErrorNotice error={form.submitError} />
            <Button
                label={label}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={form.isSubmitting}
                onPress={form.submitForm}
            />
        </>
    );
}
