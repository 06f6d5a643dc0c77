import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { PinField } from '../../components/PinField';
import { useToast } from '../../contexts/ToastContext';
import { useChangePinMutation } from '../../hooks/account/useAccountMutations';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../i18n/i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { pinSchema } from '../../utils/validation';

const schema = v.pipe(
    v.object({ currentPin: pinSchema, newPin: pinSchema, pinConfirmation: v.string() }),
    v.forward(
        v.check(
            ({ newPin, pinConfirmation }) => newPin === pinConfirmation,
            () => i18n.t('validation.pinMismatch')
        ),
        ['pinConfirmation']
    )
);

export function ChangePinScreen({ navigation }: StackScreenProps<'ChangePin'>) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const changePinMutation = useChangePinMutation();

    const form = useValidatedForm({
        schema,
        defaultValues: { currentPin: '', newPin: '', pinConfirmation: '' },
        onSubmit: async ({ currentPin, newPin }) => {
            await changePinMutation.mutateAsync({ currentPin, newPin });
            showSuccess(t('account.pinChanged'));
            navigation.goBack();
        }
    });

    return (
        <FormScreen title={t('account.changePin')} form={form} submitLabel={t('account.saveNewPin')}>
            <PinField form={form} name="currentPin" nextField="newPin" label={t('account.currentPin')} />
            <PinField form={form} name="newPin" nextField="pinConfirmation" label={t('account.newPin')} />
            <PinField form={form} name="pinConfirmation" label={t('account.repeatNewPin')} />
            <Notice tone="neutral" message={t('account.changePinNote')} />
        </FormScreen>
    );
}
