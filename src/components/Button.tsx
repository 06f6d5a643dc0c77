import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
    primary: { background: 'primary', border: 'transparent', foreground: 'onPrimary' },
    accent: { background: 'accent', border: 'transparent', foreground: 'onAccent' },
    secondary: { background: 'surface', border: 'border', foreground: 'text' },
    danger: { background: 'danger', border: 'transparent', foreground: 'onPrimary' },
    dangerSecondary: { background: 'surface', border: 'border', foreground: 'danger' },
    onDark: { background: 'headerOverlay', border: 'transparent', foreground: 'onHeader' }
} as const satisfies Record<string, Record<string, ColorToken>>;

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof variants;
    icon?: IconName;
    /** The 48-point size, for buttons inside cards. */
    isCompact?: boolean;
    isLoading?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact = false,
    isLoading = false,
    isDisabled = false,
    accessibilityLabel = label,
    style
}: ButtonProps) {
    const { colors } = useTheme();
    const { background, border, foreground } = variants[variant];

    return (
        <Touchable
            onPress={onPress}
            disabled={isDisabled || isLoading}
            aria-label={accessibilityLabel}
            aria-busy={isLoading}
            style={[
                styles.button,
                isCompact && styles.compact,
                isDisabled && styles.disabled,
                { backgroundColor: colors[background], borderColor: colors[border] },
                style
            ]}
        >
            {isLoading && <ActivityIndicator color={colors[foreground]} />}
            {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
            <Text
                variant={variant === 'accent' ? 'heading' : 'bodyStrong'}
                color={foreground}
                align="center"
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        borderWidth: 1
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.input },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 }
});
