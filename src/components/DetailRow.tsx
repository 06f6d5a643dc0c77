import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DetailRowProps {
    label: string;
    value: string | ReactElement;
    onPress?: () => void;
}

export function DetailRow({ label, value, onPress }: DetailRowProps) {
    const content = (
        <>
            <Text variant="detail" color="textMuted" style={styles.label}>
                {label}
            </Text>
            {typeof value === 'string' ? (
                <Text variant="bodyStrong" color={onPress ? 'primary' : 'text'} align="right" style={styles.value}>
                    {value}
                </Text>
            ) : (
                value
            )}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable onPress={onPress} style={styles.row}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.lg,
        paddingVertical: spacing.sm
    },
    label: { maxWidth: '60%' },
    value: { flex: 1, minWidth: 0 }
});
