import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MAX_IMPORT_BYTE_COUNT } from '../../hooks/parts/usePartImport';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { formatFileSize } from './fileSize';
import { SampleTable } from './SampleTable';

const rules = ['headings', 'matching', 'barcode', 'limits'] as const;

export function FormatHelp() {
    const { t } = useTranslation();
    return (
        <Card>
            <Text variant="bodyStrong" role="heading">
                {t('parts.import.help.title')}
            </Text>
            <SampleTable />
            {rules.map((rule) => (
                <View key={rule} style={styles.rule}>
                    <Icon name="checkmark-circle" size={20} color="success" />
                    <Text variant="detail" style={styles.ruleText}>
                        {t(`parts.import.help.${rule}`, { maxSize: formatFileSize(MAX_IMPORT_BYTE_COUNT) })}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    rule: { flexDirection: 'row', gap: spacing.sm },
    ruleText: { flex: 1 }
});
