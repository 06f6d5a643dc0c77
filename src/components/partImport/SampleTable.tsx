import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from '../Text';

const COLUMN_WIDTHS = ['32%', '26%', '42%'] as const;

/** A picture of a valid file. Its headings are file content, so they are not translated. */
export function SampleTable() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const rows = [
        ['Name', 'SKU', 'Barcode'],
        [t('parts.import.help.firstSampleName'), 'BP-2041', '8901234567890'],
        [t('parts.import.help.secondSampleName'), 'OF-1108', '']
    ];

    return (
        <View aria-hidden style={[styles.table, { backgroundColor: colors.border, borderColor: colors.border }]}>
            {rows.map((cells, rowIndex) => {
                const isHeader = rowIndex === 0;
                const backgroundColor = isHeader ? colors.primaryTint : colors.surface;
                return (
                    <View key={rowIndex} style={styles.row}>
                        {COLUMN_WIDTHS.map((width, columnIndex) => (
                            <View key={width} style={[styles.cell, { width, backgroundColor }]}>
                                <Text
                                    variant={isHeader ? 'captionStrong' : 'caption'}
                                    color={isHeader ? 'primary' : 'text'}
                                    numberOfLines={1}
                                    maxFontSizeMultiplier={1}
                                >
                                    {cells[columnIndex]}
                                </Text>
                            </View>
                        ))}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { gap: 1, overflow: 'hidden', borderRadius: radii.small, borderWidth: 1 },
    row: { flexDirection: 'row', gap: 1 },
    cell: { flexShrink: 1, height: 32, justifyContent: 'center', paddingLeft: spacing.sm }
});
