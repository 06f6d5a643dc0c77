import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
    label: string;
    tone: Tone;
    icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps) {
    const { colors } = useTheme();
    const { foreground, background } = tones[tone];
    return (
        <View style={[styles.pill, { backgroundColor: colors[background] }]}>
            {icon && <Icon name={icon} size={13} color={foreground} />}
            <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radii.full
    },
    label: { flexShrink: 1 }
});
