import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useToast } from '../../../contexts/ToastContext';
import { useCorrectMobileMutation } from '../../../hooks/mechanics/useMechanicMutations';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { formatMobile } from '../../../utils/formatters';
import { mobileSchema } from '../../../utils/validation';
import { FormSheet } from '../../FormSheet';
import { MobileField } from '../../MobileField';
import type { MechanicSheetProps } from './mechanicSheetProps';

const schema = v.object({ mobile: mobileSchema });

export function CorrectMobileSheet({ mechanic, onClose }: MechanicSheetProps) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const correctMobileMutation = useCorrectMobileMutation(mechanic.id);

    const form = useValidatedForm({
        schema,
        defaultValues: { mobile: mechanic.mobile },
        onSubmit: async ({ mobile }) => {
            await correctMobileMutation.mutateAsync(mobile);
            showSuccess(t('mechanics.correctMobile.success', { mobile: formatMobile(mobile) }));
            onClose();
        }
    });

    return (
        <FormSheet
            title={t('mechanics.correctMobile.action')}
            message={t('mechanics.correctMobile.message', { name: mechanic.name })}
            form={form}
            submitLabel={t('common.save')}
            onClose={onClose}
        >
            <MobileField form={form} name="mobile" autoComplete="off" />
        </FormSheet>
    );
}
