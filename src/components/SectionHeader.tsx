import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Text } from './Text';

interface SectionHeaderProps {
    title: string;
    /** A `TextLink`. Its touch target extends into the surrounding gaps. */
    action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
    return (
        <View style={[styles.header, action ? styles.withAction : null]}>
            <Text variant="heading" role="heading" style={styles.title}>
                {title}
            </Text>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
    withAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
    title: { flex: 1 }
});
