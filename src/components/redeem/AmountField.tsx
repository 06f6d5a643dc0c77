import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextField, type FieldBinding } from '../../hooks/useTextField';
import { formatNumber } from '../../utils/formatters';
import { getTextStyle } from '../../utils/textStyle';
import { parseWholeNumber } from '../../utils/validation';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The length of "10,00,00,000", the largest claim that the API accepts. */
const MAX_INPUT_LENGTH = 12;

interface AmountFieldProps {
    form: FieldBinding<{ points: string }>['form'];
    hint: string;
}

export function AmountField({ form, hint }: AmountFieldProps) {
    const { t } = useTranslation();
    const { colors, isDark } = useTheme();
    const { inputProps, errorMessage } = useTextField({ form, name: 'points' });
    const { fontFamily, fontSize } = getTextStyle('display', inputProps.value);
    useAnnouncement(errorMessage);

    function groupDigits(text: string) {
        const points = parseWholeNumber(text);
        inputProps.onChangeText(points ? formatNumber(points) : text);
    }

    return (
        <View style={styles.field}>
            <Text variant="detail" color="textMuted">
                {t('redeem.amount')}
            </Text>
            <TextInput
                {...inputProps}
                aria-label={t('redeem.amount')}
                onChangeText={groupDigits}
                keyboardType="number-pad"
                keyboardAppearance={isDark ? 'dark' : 'light'}
                cursorColor={colors.primary}
                maxLength={MAX_INPUT_LENGTH}
                maxFontSizeMultiplier={1.2}
                selectTextOnFocus
                style={[
                    styles.input,
                    {
                        fontFamily,
                        fontSize,
                        color: colors.text,
                        borderColor: errorMessage ? colors.danger : colors.primary
                    }
                ]}
            />
            <View style={styles.hint}>
                {errorMessage ? <Icon name="alert-circle" size={18} color="danger" /> : null}
                <Text
                    variant="detail"
                    color={errorMessage ? 'danger' : 'textMuted'}
                    align="center"
                    style={styles.hintText}
                >
                    {errorMessage ?? hint}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { alignItems: 'center' },
    input: {
        width: 264,
        maxWidth: '100%',
        minHeight: 56,
        padding: 0,
        textAlign: 'center',
        borderBottomWidth: 2,
        outlineStyle: 'solid',
        outlineWidth: 0
    },
    hint: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
    hintText: { flexShrink: 1 }
});
