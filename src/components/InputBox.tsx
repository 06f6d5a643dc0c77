import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { getTextStyle } from '../utils/textStyle';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
    ref?: Ref<TextInput>;
    icon?: IconName;
    /** An `IconButton` at the end of the input. */
    trailing?: ReactNode;
    isInvalid?: boolean;
    isCompact?: boolean;
}

/** The outlined text input behind `TextField` and `SearchField`. */
export function InputBox({ icon, trailing, isInvalid, isCompact, onBlur, ...inputProps }: InputBoxProps) {
    const { colors, isDark } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const { fontFamily, fontSize } = getTextStyle('body', inputProps.value || (inputProps.placeholder ?? ''));

    return (
        <View
            style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: isFocused ? colors.primary : colors.inputBorder },
                isInvalid && { borderColor: colors.danger }
            ]}
        >
            {icon && <Icon name={icon} size={20} color="textMuted" />}
            <TextInput
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.primary}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                maxFontSizeMultiplier={2}
                onFocus={() => setIsFocused(true)}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    isCompact && styles.compact,
                    inputProps.multiline && styles.multiline,
                    { fontFamily, fontSize, color: colors.text }
                ]}
                {...inputProps}
            />
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.lg,
        borderRadius: radii.input,
        borderWidth: 1
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.control - 2,
        paddingVertical: spacing.sm,
        paddingLeft: 0,
        paddingRight: spacing.md,
        outlineStyle: 'solid',
        outlineWidth: 0
    },
    compact: { minHeight: sizes.touchTarget },
    multiline: { minHeight: 88, maxHeight: 140, paddingVertical: spacing.md, textAlignVertical: 'top' }
});
