import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

export interface FieldBinding<Values extends FieldValues> {
    form: {
        control: Control<Values, unknown, FieldValues>;
        setFocus: (name: FieldPath<NoInfer<Values>>) => void;
    };
    name: FieldPath<NoInfer<Values>>;
    /** The field that the return key focuses. Without it, the return key only closes the keyboard: it must not move money. */
    nextField?: FieldPath<NoInfer<Values>>;
}

/** Returns the `TextInput` props and the error message of a string field of a `useValidatedForm` form. */
export function useTextField<Values extends FieldValues>({ form, name, nextField }: FieldBinding<Values>) {
    const { field, fieldState } = useController({ control: form.control, name });
    return {
        errorMessage: fieldState.error?.message,
        inputProps: {
            ref: field.ref,
            value: String(field.value),
            onChangeText: (text: string) => field.onChange(text),
            onSubmitEditing: () => (nextField ? form.setFocus(nextField) : Keyboard.dismiss()),
            returnKeyType: nextField ? 'next' : 'done',
            submitBehavior: 'submit'
        } as const
    };
}
