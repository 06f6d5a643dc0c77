import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { playHaptic } from '../utils/haptics';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
    /** `scroll` is one line that extends through the screen gutter; `wrap` centres the chips on several lines. */
    layout?: 'scroll' | 'wrap';
}

export function ChipGroup<Value extends string | number>({
    options,
    selectedValue,
    onSelect,
    layout = 'scroll'
}: ChipGroupProps<Value>) {
    const { colors } = useTheme();
    const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
    const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };

    const chips = options.map(({ value, label }) => (
        <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => {
                playHaptic('selection');
                onSelect(value);
            }}
            style={styles.touchTarget}
        >
            <View style={[styles.chip, value === selectedValue ? selectedStyle : unselectedStyle]}>
                <Text variant="label" color={value === selectedValue ? 'onPrimary' : 'text'}>
                    {label}
                </Text>
            </View>
        </Touchable>
    ));

    if (layout === 'wrap') {
        return <View style={styles.wrap}>{chips}</View>;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.scrollContent}
        >
            {chips}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    wrap: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
    scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
    chip: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 14,
        borderRadius: radii.full,
        borderWidth: 1
    }
});
