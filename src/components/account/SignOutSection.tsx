import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSignOutMutation } from '../../hooks/auth/useSignOutMutation';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Text } from '../Text';

export function SignOutSection() {
    const { t } = useTranslation();
    const signOutMutation = useSignOutMutation();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <View style={styles.section}>
            <Button
                label={t('account.signOut')}
                icon="log-out-outline"
                variant="secondary"
                onPress={() => setIsConfirming(true)}
            />
            <Text variant="caption" color="textMuted" align="center">
                {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
            </Text>
            {isConfirming && (
                <ConfirmSheet
                    title={t('account.signOutTitle')}
                    message={t('account.signOutMessage')}
                    confirmLabel={t('account.signOutConfirm')}
                    onConfirm={() => signOutMutation.mutateAsync()}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.md, marginTop: spacing.sm }
});
