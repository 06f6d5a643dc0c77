import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../i18n/i18n';
import { toLatinDigits } from '../../utils/validation';
import { FormSheet } from '../FormSheet';
import { TextField } from '../TextField';

// A code of the wrong length is refused here, so that it does not count towards the server's guessing limit.
const schema = v.object({
    shortCode: v.pipe(
        v.string(),
        v.transform((text) => toLatinDigits(text).replace(/[\s\u2010-\u2015-]/g, '')),
        v.toUpperCase(),
        v.regex(/^[A-Z0-9]{8}$/, () => i18n.t('camera.shortCode.invalid'))
    )
});

interface ShortCodeSheetProps {
    submitLabel: string;
    hint?: string;
    /** Receives the eight characters. The sheet shows a rejection and keeps the input. */
    onSubmit: (shortCode: string) => unknown;
    onClose: () => void;
}

export function ShortCodeSheet({ submitLabel, hint, onSubmit, onClose }: ShortCodeSheetProps) {
    const { t } = useTranslation();
    const form = useValidatedForm({
        schema,
        defaultValues: { shortCode: '' },
        onSubmit: ({ shortCode }) => onSubmit(shortCode)
    });

    return (
        <FormSheet
            title={t('camera.shortCode.title')}
            message={t('camera.shortCode.message')}
            form={form}
            submitLabel={submitLabel}
            onShow={() => form.setFocus('shortCode')}
            onClose={onClose}
        >
            <TextField
                form={form}
                name="shortCode"
                label={t('camera.shortCode.label')}
                placeholder="XXXX-XXXX"
                hint={hint}
                icon="keypad-outline"
                keyboardType="ascii-capable"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                onSubmitEditing={form.submitForm}
            />
        </FormSheet>
    );
}
