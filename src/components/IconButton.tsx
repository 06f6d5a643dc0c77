import { StyleSheet } from 'react-native';

import { radii, sizes, type ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
    plain: { background: 'transparent', foreground: 'text' },
    tinted: { background: 'primaryTint', foreground: 'primary' },
    accent: { background: 'accent', foreground: 'onAccent' },
    onDark: { background: 'headerOverlay', foreground: 'onHeader' }
} as const satisfies Record<string, Record<string, ColorToken>>;

interface IconButtonProps {
    icon: IconName;
    /** The name that screen readers announce. */
    label: string;
    onPress: () => void;
    variant?: keyof typeof variants;
    badgeCount?: number;
}

export function IconButton({ icon, label, onPress, variant = 'plain', badgeCount }: IconButtonProps) {
    const { colors } = useTheme();
    const { background, foreground } = variants[variant];
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            style={[styles.button, { backgroundColor: colors[background] }]}
        >
            <Icon name={icon} size={24} color={foreground} />
            <CountBadge count={badgeCount} style={styles.badge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full
    },
    badge: { top: -2, right: -2 }
});
