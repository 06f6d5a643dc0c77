import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { languages } from '../../i18n/languages';
import { LanguageSheet } from '../account/LanguageSheet';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function LanguageButton() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { language } = useLanguage();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <Touchable
                aria-label={t('account.language')}
                onPress={() => setIsSheetOpen(true)}
                style={styles.touchTarget}
            >
                <View style={[styles.pill, { backgroundColor: colors.headerOverlay }]}>
                    <Icon name="globe-outline" size={16} color="onHeader" />
                    <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.2}>
                        {languages[language].name}
                    </Text>
                </View>
            </Touchable>
            {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.full
    }
});
