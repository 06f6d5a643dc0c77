import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName;
    tone?: Tone;
    title: string;
    message: string;
}

/** Replaces a screen's content with an explanation. `children` are the buttons for the next action. */
export function EmptyState({ icon, tone = 'primary', title, message, children }: EmptyStateProps) {
    const { colors } = useTheme();
    return (
        <View style={styles.container}>
            <View style={[styles.circle, { backgroundColor: colors.surface, borderColor: colors.surfaceMuted }]}>
                <Icon name={icon} size={42} color={tones[tone].foreground} />
            </View>
            <Text variant="title" role="heading" align="center">
                {title}
            </Text>
            <Text color="textMuted" align="center">
                {message}
            </Text>
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
    circle: {
        width: 116,
        height: 116,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.sm,
        borderRadius: radii.full,
        borderWidth: 15
    },
    actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm }
});
