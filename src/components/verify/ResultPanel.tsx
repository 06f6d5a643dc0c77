import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { playHaptic } from '../../utils/haptics';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { SheetPanel } from '../SheetPanel';
import { Text } from '../Text';

const toneHaptics = { success: 'success', primary: 'selection', warning: 'warning', danger: 'error' } as const;

interface ResultPanelProps extends PropsWithChildren {
    tone: keyof typeof toneHaptics;
    icon: IconName;
    title: string;
    subtitle: string;
    /** A secondary button above "Verify another". */
    action?: ReactNode;
    onDismiss: () => void;
}

export function ResultPanel({ tone, icon, title, subtitle, action, onDismiss, children }: ResultPanelProps) {
    const { t } = useTranslation();
    useAnnouncement(`${title}. ${subtitle}`);
    useEffect(() => playHaptic(toneHaptics[tone]), [tone]);

    const footer = (
        <>
            {action}
            <Button label={t('verify.another')} onPress={onDismiss} />
        </>
    );

    return (
        <SheetPanel footer={footer}>
            <View style={styles.header}>
                <IconCircle icon={icon} tone={tone} size={sizes.control} />
                <View style={styles.text}>
                    <Text variant={tone === 'success' ? 'title' : 'figure'} color={tone} role="heading">
                        {title}
                    </Text>
                    <Text color="textMuted">{subtitle}</Text>
                </View>
            </View>
            {children}
        </SheetPanel>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 }
});
