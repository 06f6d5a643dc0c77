import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DetailRowProps {
    label: string;
    value: string | ReactElement;
    onPress?: () => void;
}

export function DetailRow({ label, value, onPress }: DetailRowProps) {
    const hasLargeText = useHasLargeText();
    const rowStyle = [styles.row, hasLargeText ? styles.stacked : styles.inline];
    const content = (
        <>
            <Text variant="detail" color="textMuted" style={!hasLargeText && styles.inlineLabel}>
                {label}
            </Text>
            {typeof value === 'string' ? (
                <Text
                    variant="bodyStrong"
                    color={onPress ? 'primary' : 'text'}
                    style={!hasLargeText && styles.inlineValue}
                >
                    {value}
                </Text>
            ) : (
                value
            )}
        </>
    );

    if (!onPress) {
        return <View style={rowStyle}>{content}</View>;
    }
    return (
        <Touchable onPress={onPress} style={rowStyle}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
    stacked: { alignItems: 'flex-start' },
    inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.lg },
    inlineLabel: { maxWidth: '60%' },
    inlineValue: { flex: 1, minWidth: 0, textAlign: 'right' }
});
