import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '../constants/theme';
import { COMPACT_FONT_SCALE } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { playHaptic } from '../utils/haptics';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
    plain: { track: 'surfaceMuted', thumb: 'surfaceRaised', selectedText: 'text', text: 'textMuted' },
    onDark: { track: 'headerOverlay', thumb: 'onHeader', selectedText: 'onAccent', text: 'onHeader' }
} as const;

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
    variant?: keyof typeof variants;
}

export function SegmentedControl<Value extends string | number>({
    options,
    selectedValue,
    onSelect,
    variant = 'plain'
}: SegmentedControlProps<Value>) {
    const { colors } = useTheme();
    const tokens = variants[variant];
    const thumbStyle = [shadows.small, { backgroundColor: colors[tokens.thumb] }];

    function selectValue(value: Value) {
        playHaptic('selection');
        onSelect(value);
    }

    return (
        <View role="tablist" style={[styles.track, { backgroundColor: colors[tokens.track] }]}>
            {options.map(({ value, label }) => {
                const isSelected = value === selectedValue;
                return (
                    <Touchable
                        key={value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => selectValue(value)}
                        style={[styles.segment, options.length === 2 && styles.half]}
                    >
                        <View style={[styles.label, isSelected && thumbStyle]}>
                            <Text
                                variant={options.length > 3 ? 'captionStrong' : 'label'}
                                color={isSelected ? tokens.selectedText : tokens.text}
                                align="center"
                                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                            >
                                {label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.input },
    segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
    half: { flexBasis: 0 },
    label: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.small }
});
