import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
    onPress?: () => void;
    style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps) {
    const { colors } = useTheme();
    const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style];

    if (!onPress) {
        return <View style={cardStyle}>{children}</View>;
    }
    return (
        <Touchable onPress={onPress} style={cardStyle}>
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 }
});
