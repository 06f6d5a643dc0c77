import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AuthCard } from '../../components/auth/AuthCard';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { DiscardGuard } from '../../components/DiscardGuard';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { MobileField } from '../../components/MobileField';
import { PinField } from '../../components/PinField';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { useRegisterMutation } from '../../hooks/auth/useRegisterMutation';
import type { Credentials } from '../../hooks/auth/useSignInMutation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../i18n/i18n';
import type { Role } from '../../services/schema.gen';
import { createRequiredTextSchema, maxLengths, mobileSchema, pinSchema } from '../../utils/validation';

const schema = v.pipe(
    v.object({
        name: createRequiredTextSchema(maxLengths.name),
        mobile: mobileSchema,
        shopName: createRequiredTextSchema(maxLengths.name),
        city: createRequiredTextSchema(maxLengths.name),
        referralCode: v.pipe(v.string(), v.trim()),
        pin: pinSchema,
        pinConfirmation: v.string()
    }),
    v.forward(
        v.check(
            ({ pin, pinConfirmation }) => pin === pinConfirmation,
            () => i18n.t('validation.pinMismatch')
        ),
        ['pinConfirmation']
    )
);

const defaultValues = { name: '', mobile: '', shopName: '', city: '', referralCode: '', pin: '', pinConfirmation: '' };

interface RegisterScreenProps {
    /** Selects the wording. The server decides the role. */
    accountRole: Role;
    onPending: (credentials: Credentials) => void;
}

export function RegisterScreen({ accountRole, onPending }: RegisterScreenProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const registerMutation = useRegisterMutation();
    const isMechanic = accountRole === 'mechanic';

    const form = useValidatedForm({
        schema,
        defaultValues,
        onSubmit: async ({ pinConfirmation, referralCode, ...account }) => {
            const user = await registerMutation.mutateAsync({ ...account, referralCode: referralCode || undefined });
            if (user.status === 'pending') {
                onPending({ mobile: account.mobile, pin: account.pin });
            }
        }
    });

    const backButton = (
        <IconButton icon="chevron-back" label={t('common.back')} variant="onDark" onPress={() => navigation.goBack()} />
    );

    return (
        <AuthLayout topLeft={isMechanic ? backButton : <Logo size={40} />}>
            <AuthHeading title={t(`auth.${accountRole}.title`)} message={t(`auth.${accountRole}.message`)} />
            <AuthCard>
                <TextField
                    form={form}
                    name="name"
                    nextField="mobile"
                    label={t('common.name')}
                    icon="person-outline"
                    autoCapitalize="words"
                    autoComplete="name"
                />
                <MobileField
                    form={form}
                    name="mobile"
                    nextField="shopName"
                    hint={t(`auth.${accountRole}.mobileHint`)}
                    autoComplete="tel"
                />
                <TextField
                    form={form}
                    name="shopName"
                    nextField="city"
                    label={t(`auth.${accountRole}.shopName`)}
                    icon="storefront-outline"
                    autoCapitalize="words"
                />
                <TextField
                    form={form}
                    name="city"
                    nextField={isMechanic ? 'referralCode' : 'pin'}
                    label={t('common.city')}
                    icon="location-outline"
                    autoCapitalize="words"
                />
                {isMechanic && (
                    <TextField
                        form={form}
                        name="referralCode"
                        nextField="pin"
                        label={t('auth.referralCode')}
                        icon="gift-outline"
                        autoCapitalize="characters"
                        autoCorrect={false}
                    />
                )}
                <PinField form={form} name="pin" nextField="pinConfirmation" label={t('auth.choosePin')} />
                <PinField form={form} name="pinConfirmation" label={t('auth.repeatPin')} />
                <SubmitButton form={form} label={t(`auth.${accountRole}.submit`)} />
            </AuthCard>
            {isMechanic && <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />}
        </AuthLayout>
    );
}
