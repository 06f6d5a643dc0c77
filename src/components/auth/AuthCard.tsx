import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { Card } from '../Card';

export function AuthCard({ children }: PropsWithChildren) {
    return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
    card: { gap: spacing.lg, padding: 20, borderRadius: radii.sheet }
});
