import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Divider } from './Divider';

interface GroupedRowProps extends PropsWithChildren {
    isFirst: boolean;
    isLast: boolean;
}

/** One row's part of a card's outline, so that the rows of a virtualised list form a single card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
    const { colors } = useTheme();
    const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
    return (
        <View style={[styles.row, isFirst && styles.first, isLast && styles.last, colorStyle]}>
            {children}
            {!isLast && <Divider />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card }
});
