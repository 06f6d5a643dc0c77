import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../Card';
import { Text } from '../Text';

interface ReportCardProps extends PropsWithChildren {
    title: string;
    /** The total or the unit, at the end of the title's line. */
    detail: string;
}

export function ReportCard({ title, detail, children }: ReportCardProps) {
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Text variant="bodyStrong" role="heading" style={styles.title}>
                    {title}
                </Text>
                <Text variant="detail" color="textMuted">
                    {detail}
                </Text>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
    title: { flexGrow: 1 }
});
