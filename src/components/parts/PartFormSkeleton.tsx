import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { FieldLayout } from '../FieldLayout';
import { Skeleton } from '../Skeleton';

const fieldNames = ['name', 'sku', 'barcode'] as const;

export function PartFormSkeleton() {
    const { t } = useTranslation();
    return (
        <View accessible aria-busy aria-label={t('common.loading')} style={styles.fields}>
            {fieldNames.map((fieldName) => (
                <FieldLayout key={fieldName} label={t(`parts.${fieldName}`)} hint={t(`parts.${fieldName}Hint`)}>
                    <Skeleton height={sizes.control} radius={radii.input} />
                </FieldLayout>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { gap: spacing.lg, paddingTop: spacing.xs }
});
