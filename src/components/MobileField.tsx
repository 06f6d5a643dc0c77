import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

export function MobileField<Values extends FieldValues>(fieldProps: Omit<TextFieldProps<Values>, 'label'>) {
    const { t } = useTranslation();
    return (
        <TextField
            label={t('common.mobile')}
            placeholder={t('common.mobilePlaceholder')}
            icon="call-outline"
            keyboardType="phone-pad"
            {...fieldProps}
        />
    );
}
