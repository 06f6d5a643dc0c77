import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, shadows, sizes, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useHostedToast } from '../contexts/ToastContext';
import { Icon } from './Icon';
import { Text } from './Text';

export function ToastHost() {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const toast = useHostedToast();

    if (!toast) {
        return null;
    }
    return (
        <Animated.View
            entering={FadeInUp.duration(durations.normal)}
            style={[styles.toast, shadows.large, { top: insets.top + spacing.sm, backgroundColor: colors[toast.tone] }]}
        >
            <Icon name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color="onPrimary" />
            <Text variant="label" color="onPrimary" style={styles.message}>
                {toast.message}
            </Text>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        left: spacing.gutter,
        right: spacing.gutter,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.card,
        pointerEvents: 'none'
    },
    message: { flex: 1 }
});
