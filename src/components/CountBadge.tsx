import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
    count: number | undefined;
    /** Offsets from the parent's edges. */
    style: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps) {
    const { colors } = useTheme();
    if (!count) {
        return null;
    }
    return (
        <View style={[styles.badge, { backgroundColor: colors.badge }, style]}>
            <Text variant="captionStrong" color="onHeader" maxFontSizeMultiplier={1} numberOfLines={1}>
                {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        minWidth: 18,
        height: 18,
        paddingHorizontal: 5,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full
    }
});
