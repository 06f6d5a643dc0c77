import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { AuthCard } from '../../components/auth/AuthCard';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { BrandHeader } from '../../components/auth/BrandHeader';
import { ForgotPinSheet } from '../../components/auth/ForgotPinSheet';
import { RejectionNotice } from '../../components/auth/RejectionNotice';
import { SignOutNotice } from '../../components/auth/SignOutNotice';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MobileField } from '../../components/MobileField';
import { PinField } from '../../components/PinField';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useSignInMutation, type Credentials } from '../../hooks/auth/useSignInMutation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { hasErrorCode } from '../../services/apiError';
import { getRejectionReason } from '../../services/auth.service';
import { mobileSchema, pinSchema } from '../../utils/validation';

const schema = v.object({ mobile: mobileSchema, pin: pinSchema });

export function SignInScreen({ onPending }: { onPending: (credentials: Credentials) => void }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const signInMutation = useSignInMutation();
    const [isForgotPinOpen, setIsForgotPinOpen] = useState(false);
    const form = useValidatedForm({ schema, defaultValues: { mobile: '', pin: '' }, onSubmit: signIn });
    const rejectionReason = getRejectionReason(form.submitError);

    async function signIn(credentials: Credentials): Promise<void> {
        try {
            await signInMutation.mutateAsync(credentials);
        } catch (error) {
            if (hasErrorCode(error, 'account_pending')) {
                return onPending(credentials);
            }
            // Submitting the same wrong PIN again would only use up another attempt.
            if (hasErrorCode(error, 'invalid_credentials', 'sign_in_locked')) {
                form.resetField('pin');
            }
            throw error;
        }
    }

    return (
        <AuthLayout>
            {!rejectionReason && <BrandHeader />}
            <AuthCard>
                <Text variant="title" role="heading">
                    {t('auth.signIn')}
                </Text>
                <SignOutNotice />
                <MobileField form={form} name="mobile" nextField="pin" autoComplete="tel" />
                <PinField
                    form={form}
                    name="pin"
                    label={t('common.pin')}
                    onSubmitEditing={form.submitForm}
                    labelAction={<TextLink label={t('auth.forgotPin')} onPress={() => setIsForgotPinOpen(true)} />}
                />
                {rejectionReason ? (
                    <RejectionNotice reason={rejectionReason} />
                ) : (
                    <ErrorNotice error={form.submitError} />
                )}
                <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submitForm} />
            </AuthCard>
            <View style={styles.registerRow}>
                <Text color="onHeaderMuted">{t('auth.newMechanic')}</Text>
                <TextLink
                    label={t('auth.register')}
                    color="accent"
                    variant="bodyStrong"
                    onPress={() => navigation.navigate('Register')}
                />
            </View>
            {isForgotPinOpen && <ForgotPinSheet onClose={() => setIsForgotPinOpen(false)} />}
        </AuthLayout>
    );
}

const styles = StyleSheet.create({
    registerRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: 6
    }
});
