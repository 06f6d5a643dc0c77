import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { Part } from '../../services/schema.gen';
import { FieldLayout } from '../FieldLayout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PartFieldProps {
    part: Part | undefined;
    errorMessage: string | undefined;
    onPress: () => void;
}

export function PartField({ part, errorMessage, onPress }: PartFieldProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const borderColor = errorMessage ? colors.danger : colors.inputBorder;

    return (
        <FieldLayout label={t('batches.form.part')} errorMessage={errorMessage}>
            <Touchable onPress={onPress} style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
                <Icon name="cube-outline" size={20} color="textMuted" />
                {part ? (
                    <>
                        <View style={styles.text}>
                            <Text variant="bodyStrong" numberOfLines={2}>
                                {part.name}
                            </Text>
                            <Text variant="detail" color="textMuted" numberOfLines={1}>
                                {part.sku}
                            </Text>
                        </View>
                        <Text variant="label" color="primary">
                            {t('common.change')}
                        </Text>
                    </>
                ) : (
                    <>
                        <Text color="textMuted" style={styles.text}>
                            {t('parts.choose')}
                        </Text>
                        <Icon name="chevron-forward" size={18} color="textMuted" />
                    </>
                )}
            </Touchable>
        </FieldLayout>
    );
}

const styles = StyleSheet.create({
    box: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.input,
        borderWidth: 1
    },
    text: { flex: 1 }
});
