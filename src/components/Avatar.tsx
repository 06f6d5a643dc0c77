import { StyleSheet, View } from 'react-native';

import { radii, sizes, type ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { getInitials } from '../utils/formatters';
import { Text } from './Text';

interface AvatarProps {
    name: string;
    size?: number;
    /** Replaces the default tint with a solid medal colour. */
    fill?: Extract<ColorToken, 'accent' | 'silver' | 'bronze'>;
}

export function Avatar({ name, size = sizes.iconCircle, fill }: AvatarProps) {
    const { colors } = useTheme();
    const backgroundColor = colors[fill ?? 'primaryTint'];
    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
            <Text
                variant={size > sizes.iconCircle ? 'figure' : 'bodyStrong'}
                color={fill ? 'onAccent' : 'primary'}
                maxFontSizeMultiplier={1}
            >
                {getInitials(name)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full }
});
