import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '../contexts/ThemeContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const queryClient = useQueryClient();

    // A cached response that caused the error would cause it again.
    function clearCacheAndRestart() {
        queryClient.clear();
        onRestart();
    }

    return (
        <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
            <EmptyState
                icon="construct-outline"
                tone="warning"
                title={t('common.crashTitle')}
                message={t('common.crashMessage')}
            >
                <Button label={t('common.restart')} icon="refresh" onPress={clearCacheAndRestart} />
            </EmptyState>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 }
});
