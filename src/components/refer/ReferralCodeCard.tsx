import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useCopyText } from '../../hooks/useCopyText';
import { Gradient } from '../Gradient';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface ReferralCodeCardProps {
    referralCode: string;
    referralBonus: number | undefined;
}

export function ReferralCodeCard({ referralCode, referralBonus }: ReferralCodeCardProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const copyText = useCopyText();

    return (
        <Gradient style={styles.card}>
            <Text variant="figure" color="onHeader">
                {referralBonus ? t('refer.headline', { count: referralBonus }) : t('refer.headlineWithoutBonus')}
            </Text>
            <View style={[styles.codeBox, { borderColor: colors.onHeaderMuted }]}>
                <View style={styles.codeColumn}>
                    <Text variant="detail" color="onHeaderMuted">
                        {t('refer.yourCode')}
                    </Text>
                    <Text
                        variant="title"
                        color="accent"
                        aria-label={[...referralCode].join(' ')}
                        maxFontSizeMultiplier={1.4}
                        style={styles.code}
                    >
                        {referralCode}
                    </Text>
                </View>
                <IconButton
                    icon="copy-outline"
                    label={t('refer.copyCode')}
                    variant="onDark"
                    onPress={() => copyText(referralCode)}
                />
            </View>
        </Gradient>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
    codeBox: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.md,
        paddingLeft: spacing.lg,
        borderRadius: radii.input,
        borderWidth: 1,
        borderStyle: 'dashed'
    },
    codeColumn: { flex: 1 },
    code: { letterSpacing: 5 }
});
