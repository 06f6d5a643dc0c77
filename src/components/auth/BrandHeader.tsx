import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Logo } from '../Logo';
import { Text } from '../Text';

const TALL_WINDOW_HEIGHT = 720;

export function BrandHeader() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
    const ruleStyle = [styles.rule, { backgroundColor: colors.accent }];

    return (
        <View style={[styles.header, isTall && styles.tallHeader]}>
            <Logo size={isTall ? 84 : 56} />
            <Text variant={isTall ? 'display' : 'title'} color="onHeader">
                Pinion
            </Text>
            <View style={styles.tagline}>
                <View style={ruleStyle} />
                <Text color="onHeaderMuted" align="center" style={styles.taglineText}>
                    {t('auth.tagline')}
                </Text>
                <View style={ruleStyle} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'center', marginTop: -spacing.xl, marginBottom: spacing.xs },
    tallHeader: { gap: spacing.xs, marginBottom: spacing.xl },
    tagline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    taglineText: { flexShrink: 1 },
    rule: { width: 20, height: 2 }
});
