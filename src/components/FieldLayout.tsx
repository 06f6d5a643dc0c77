import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldLayoutProps extends PropsWithChildren {
    label: string;
    /** A `TextLink` at the end of the label's line. */
    labelAction?: ReactNode;
    hint?: string;
    errorMessage?: string;
}

/** The label above a form control, and its error or hint below. */
export function FieldLayout({ label, labelAction, hint, errorMessage, children }: FieldLayoutProps) {
    useAnnouncement(errorMessage && `${label}. ${errorMessage}`);
    return (
        <View style={styles.field}>
            <View style={[styles.labelRow, labelAction ? styles.labelRowWithAction : null]}>
                <Text variant="label" style={styles.label}>
                    {label}
                </Text>
                {labelAction}
            </View>
            {children}
            {errorMessage ? (
                <View role="alert" style={styles.error}>
                    <Icon name="alert-circle" size={18} color="danger" />
                    <Text variant="detail" color="danger" style={styles.text}>
                        {errorMessage}
                    </Text>
                </View>
            ) : null}
            {hint && !errorMessage ? (
                <Text variant="detail" color="textMuted">
                    {hint}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    labelRowWithAction: { marginVertical: -14 },
    label: { flexGrow: 1 },
    error: { flexDirection: 'row', gap: spacing.xs },
    text: { flex: 1 }
});
