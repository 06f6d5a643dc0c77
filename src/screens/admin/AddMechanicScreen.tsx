import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormScreen } from '../../components/FormScreen';
import { MobileField } from '../../components/MobileField';
import { PinField } from '../../components/PinField';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useAddMechanicMutation } from '../../hooks/mechanics/useMechanicMutations';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { StackScreenProps } from '../../navigation/routes';
import {
    createOptionalTextSchema,
    createRequiredTextSchema,
    maxLengths,
    mobileSchema,
    pinSchema
} from '../../utils/validation';

const schema = v.object({
    name: createRequiredTextSchema(maxLengths.name),
    mobile: mobileSchema,
    pin: pinSchema,
    shopName: createOptionalTextSchema(maxLengths.name),
    city: createOptionalTextSchema(maxLengths.name)
});

/** The fields describe another person, so the phone must not offer the admin's own details. */
const properNounProps = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;

export function AddMechanicScreen({ navigation }: StackScreenProps<'AddMechanic'>) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const addMechanicMutation = useAddMechanicMutation();

    const form = useValidatedForm({
        schema,
        defaultValues: { name: '', mobile: '', pin: '', shopName: '', city: '' },
        onSubmit: async (request) => {
            const { id, name } = await addMechanicMutation.mutateAsync(request);
            showSuccess(t('mechanics.add.success', { name }));
            navigation.replace('MechanicDetail', { mechanicId: id, section: 'manage' });
        }
    });

    return (
        <FormScreen title={t('mechanics.add.title')} form={form} submitLabel={t('mechanics.add.title')}>
            <TextField
                form={form}
                name="name"
                nextField="mobile"
                label={t('common.name')}
                icon="person-outline"
                {...properNounProps}
            />
            <MobileField form={form} name="mobile" nextField="pin" autoComplete="off" />
            <PinField
                form={form}
                name="pin"
                nextField="shopName"
                label={t('common.pin')}
                hint={t('mechanics.add.pinHint')}
                isRevealed
            />
            <TextField
                form={form}
                name="shopName"
                nextField="city"
                label={t('common.optional', { label: t('common.shopName') })}
                icon="storefront-outline"
                {...properNounProps}
            />
            <TextField
                form={form}
                name="city"
                label={t('common.optional', { label: t('common.city') })}
                icon="location-outline"
                {...properNounProps}
            />
        </FormScreen>
    );
}
