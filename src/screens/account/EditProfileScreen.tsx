import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useUpdateProfileMutation } from '../../hooks/account/useAccountMutations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { StackScreenProps } from '../../navigation/routes';
import { formatMobile } from '../../utils/formatters';
import { createOptionalTextSchema, createRequiredTextSchema, maxLengths } from '../../utils/validation';

const schema = v.object({
    name: createRequiredTextSchema(maxLengths.name),
    shopName: createOptionalTextSchema(maxLengths.name),
    city: createOptionalTextSchema(maxLengths.name)
});

export function EditProfileScreen({ navigation }: StackScreenProps<'EditProfile'>) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const { role, mobile, name, shopName = '', city = '' } = useCurrentUser();
    const updateMutation = useUpdateProfileMutation();

    const form = useValidatedForm({
        schema,
        defaultValues: { name, shopName, city },
        onSubmit: async (profile) => {
            await updateMutation.mutateAsync(profile);
            showSuccess(t('account.profileSaved'));
            navigation.goBack();
        }
    });

    return (
        <FormScreen title={t('account.editProfile')} form={form} submitLabel={t('common.save')}>
            <TextField
                form={form}
                name="name"
                nextField="shopName"
                label={t('common.name')}
                icon="person-outline"
                autoCapitalize="words"
            />
            <TextField
                form={form}
                name="shopName"
                nextField="city"
                label={t('common.shopName')}
                icon="storefront-outline"
                autoCapitalize="words"
            />
            <TextField
                form={form}
                name="city"
                label={t('common.city')}
                icon="location-outline"
                autoCapitalize="words"
            />
            {role === 'mechanic' && (
                <Notice tone="neutral" message={t('account.mobileNote', { mobile: formatMobile(mobile) })} />
            )}
        </FormScreen>
    );
}
