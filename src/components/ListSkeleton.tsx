import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

export type ListLayout = 'rows' | 'cards';

interface ListSkeletonProps {
    layout?: ListLayout;
    itemCount?: number;
}

export function ListSkeleton({ layout = 'rows', itemCount = layout === 'rows' ? 6 : 3 }: ListSkeletonProps) {
    const { t } = useTranslation();
    const indexes = Array.from({ length: itemCount }, (_, index) => index);

    return (
        <View accessible aria-busy aria-label={t('common.loading')} style={styles.list}>
            {layout === 'rows' ? (
                <RowGroup>
                    {indexes.map((index) => (
                        <View key={index} style={styles.padded}>
                            <RowSkeleton />
                        </View>
                    ))}
                </RowGroup>
            ) : (
                indexes.map((index) => (
                    <Card key={index}>
                        <RowSkeleton />
                        <Skeleton height={sizes.touchTarget} radius={radii.input} color="surfaceMuted" />
                    </Card>
                ))
            )}
        </View>
    );
}

function RowSkeleton() {
    return (
        <View style={styles.row}>
            <Skeleton width={sizes.iconCircle} height={sizes.iconCircle} radius={radii.full} />
            <View style={styles.lines}>
                <Skeleton width="70%" height={14} />
                <Skeleton width="45%" height={12} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md },
    padded: { paddingVertical: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    lines: { flex: 1, gap: spacing.sm }
});
