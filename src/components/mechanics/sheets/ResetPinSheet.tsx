import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useToast } from '../../../contexts/ToastContext';
import { useResetPinMutation } from '../../../hooks/mechanics/useMechanicMutations';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { formatMobile } from '../../../utils/formatters';
import { pinSchema } from '../../../utils/validation';
import { FormSheet } from '../../FormSheet';
import { PinField } from '../../PinField';
import type { MechanicSheetProps } from './mechanicSheetProps';

const schema = v.object({ pin: pinSchema });

export function ResetPinSheet({ mechanic: { id, name, mobile }, onClose }: MechanicSheetProps) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const resetPinMutation = useResetPinMutation(id);

    const form = useValidatedForm({
        schema,
        defaultValues: { pin: '' },
        onSubmit: async ({ pin }) => {
            await resetPinMutation.mutateAsync(pin);
            showSuccess(t('mechanics.resetPin.success', { name }));
            onClose();
        }
    });

    return (
        <FormSheet
            title={t('mechanics.resetPin.action')}
            message={t('mechanics.resetPin.message', { name })}
            form={form}
            submitLabel={t('mechanics.resetPin.submit')}
            onClose={onClose}
        >
            <PinField
                form={form}
                name="pin"
                label={t('mechanics.resetPin.newPin')}
                hint={t('mechanics.resetPin.hint', { mobile: formatMobile(mobile) })}
                isRevealed
            />
        </FormSheet>
    );
}
