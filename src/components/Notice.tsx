import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const toneIcons: Record<Tone, IconName> = {
    primary: 'information-circle',
    neutral: 'information-circle',
    success: 'checkmark-circle',
    warning: 'warning',
    danger: 'alert-circle'
};

interface NoticeProps extends PropsWithChildren {
    tone: Tone;
    title?: string;
    message: string;
    /** Announces the notice to screen readers. Set it when the notice is the result of the user's action. */
    isAnnounced?: boolean;
}

export function Notice({ tone, title, message, isAnnounced, children }: NoticeProps) {
    const { colors } = useTheme();
    const { foreground, background } = tones[tone];
    useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);

    return (
        <View style={[styles.notice, { backgroundColor: colors[background] }]}>
            <View style={styles.row}>
                <Icon name={toneIcons[tone]} size={20} color={foreground} />
                <View style={styles.text}>
                    {title ? (
                        <Text variant="label" color={foreground}>
                            {title}
                        </Text>
                    ) : null}
                    <Text variant="detail">{message}</Text>
                </View>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.input },
    row: { flexDirection: 'row', gap: spacing.sm },
    text: { flex: 1 }
});
