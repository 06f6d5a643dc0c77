import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/formatters';
import { Card } from '../Card';
import { Text } from '../Text';

interface StatTileProps {
    label: string;
    value: number;
    caption: string | ReactElement;
}

export function StatTile({ label, value, caption }: StatTileProps) {
    return (
        <Card style={styles.tile}>
            <View accessible>
                <Text variant="detail" color="textMuted">
                    {label}
                </Text>
                <Text variant={selectVariant(value)}>{formatNumber(value)}</Text>
                {typeof caption === 'string' ? (
                    <Text variant="caption" color="textMuted">
                        {caption}
                    </Text>
                ) : (
                    caption
                )}
            </View>
        </Card>
    );
}

/** The largest text that keeps `value` on one line in half of a 360 dp screen. */
function selectVariant(value: number) {
    const digitCount = String(value).length;
    if (digitCount <= 7) {
        return 'title';
    }
    return digitCount === 8 ? 'figure' : 'bodyStrong';
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, paddingVertical: spacing.md, paddingRight: spacing.sm }
});
