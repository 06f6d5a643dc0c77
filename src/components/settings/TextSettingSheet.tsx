import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useToast } from '../../contexts/ToastContext';
import { useUpdateSettingsMutation } from '../../hooks/settings/useSettings';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { Settings } from '../../services/schema.gen';
import { FormSheet } from '../FormSheet';
import { TextField } from '../TextField';
import { textSettings, type TextSettingName } from './textSettings';

interface TextSettingSheetProps {
    name: TextSettingName;
    settings: Settings;
    onClose: () => void;
}

export function TextSettingSheet({ name, settings, onClose }: TextSettingSheetProps) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const updateMutation = useUpdateSettingsMutation();
    const { schema, keyboardType, getInitialText } = textSettings[name];

    const form = useValidatedForm({
        schema: v.object({ [name]: schema }),
        defaultValues: { [name]: getInitialText(settings) },
        onSubmit: async (request) => {
            await updateMutation.mutateAsync(request);
            showSuccess(t('settings.saved'));
            onClose();
        }
    });

    return (
        <FormSheet
            title={t(`settings.${name}.title`)}
            message={t(`settings.${name}.message`)}
            form={form}
            submitLabel={t('common.save')}
            onClose={onClose}
        >
            <TextField form={form} name={name} label={t(`settings.${name}.label`)} keyboardType={keyboardType} />
        </FormSheet>
    );
}
