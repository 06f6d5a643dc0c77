import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { PinField } from '../../components/PinField';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useSetUpiIdMutation } from '../../hooks/account/useAccountMutations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../i18n/i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { pinSchema } from '../../utils/validation';

const schema = v.object({
    upiId: v.pipe(
        v.string(),
        v.trim(),
        v.regex(/^([^\s@]+@[^\s@.]+)?$/, () => i18n.t('account.upi.invalid'))
    ),
    pin: pinSchema
});

export function UpiScreen({ navigation }: StackScreenProps<'Upi'>) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const { upiId: savedUpiId = '' } = useCurrentUser();
    const setUpiIdMutation = useSetUpiIdMutation();

    const form = useValidatedForm({
        schema,
        defaultValues: { upiId: savedUpiId, pin: '' },
        onSubmit: async (request) => {
            const { upiId } = await setUpiIdMutation.mutateAsync(request);
            showSuccess(t(upiId ? 'account.upi.saved' : 'account.upi.removed'));
            navigation.goBack();
        }
    });

    return (
        <FormScreen title={t('account.upi.title')} form={form} submitLabel={t('common.save')}>
            <Text color="textMuted">{t('account.upi.introduction')}</Text>
            <TextField
                form={form}
                name="upiId"
                nextField="pin"
                label={t('account.upi.label')}
                placeholder="name@bank"
                hint={t('account.upi.hint')}
                icon="wallet-outline"
                keyboardType="email-address"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <PinField form={form} name="pin" label={t('account.confirmWithPin')} />
            <Notice tone="warning" message={t('account.upi.pinWarning')} />
        </FormScreen>
    );
}
