import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useTextField, type FieldBinding } from '../hooks/useTextField';
import { extractDigits, PIN_LENGTH } from '../utils/validation';
import { FieldLayout } from './FieldLayout';
import { Text } from './Text';

const DIGIT_INDEXES = Array.from({ length: PIN_LENGTH }, (_, index) => index);

interface PinFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
    label: string;
    labelAction?: ReactNode;
    hint?: string;
    /** Shows the digits, for a PIN that the admin chooses and reads out to a mechanic. */
    isRevealed?: boolean;
    onSubmitEditing?: () => void;
}

/** Six cells drawn under one invisible input, so that typing, deletion and screen readers behave as usual. */
export function PinField<Values extends FieldValues>({
    label,
    labelAction,
    hint,
    isRevealed,
    onSubmitEditing,
    ...binding
}: PinFieldProps<Values>) {
    const { colors } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const { inputProps, errorMessage } = useTextField(binding);
    const activeIndex = isFocused ? Math.min(inputProps.value.length, PIN_LENGTH - 1) : undefined;

    function changePin(text: string) {
        const pin = extractDigits(text);
        inputProps.onChangeText(pin);
        if (pin.length === PIN_LENGTH && binding.nextField) {
            binding.form.setFocus(binding.nextField);
        }
    }

    return (
        <FieldLayout label={label} labelAction={labelAction} hint={hint} errorMessage={errorMessage}>
            <View style={styles.cells}>
                {DIGIT_INDEXES.map((index) => {
                    const digit = inputProps.value[index];
                    return (
                        <View
                            key={index}
                            aria-hidden
                            style={[
                                styles.cell,
                                { backgroundColor: colors.surface, borderColor: colors.inputBorder },
                                index === activeIndex && { borderColor: colors.primary, borderWidth: 2 },
                                errorMessage !== undefined && { borderColor: colors.danger }
                            ]}
                        >
                            {digit !== undefined && isRevealed && <Text variant="figure">{digit}</Text>}
                            {digit !== undefined && !isRevealed && (
                                <View style={[styles.dot, { backgroundColor: colors.text }]} />
                            )}
                        </View>
                    );
                })}
                <TextInput
                    {...inputProps}
                    aria-label={label}
                    keyboardType="number-pad"
                    maxLength={PIN_LENGTH}
                    secureTextEntry={!isRevealed}
                    autoComplete="off"
                    caretHidden
                    contextMenuHidden
                    onChangeText={changePin}
                    onSubmitEditing={onSubmitEditing ?? inputProps.onSubmitEditing}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
                />
            </View>
        </FieldLayout>
    );
}

const styles = StyleSheet.create({
    cells: { flexDirection: 'row', gap: spacing.sm },
    cell: {
        flex: 1,
        height: sizes.control,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
        borderWidth: 1
    },
    dot: { width: 12, height: 12, borderRadius: radii.full },
    // iOS excludes views with an opacity of 0.01 or less from hit testing. At font size 1, a tap puts the caret last.
    input: { opacity: 0.02, fontSize: 1 }
});
