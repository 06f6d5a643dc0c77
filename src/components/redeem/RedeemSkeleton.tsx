import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import { Card } from '../Card';
import { ListSkeleton } from '../ListSkeleton';
import { Skeleton } from '../Skeleton';

export function RedeemSkeleton() {
    return (
        <>
            <Card style={styles.amountCard}>
                <Skeleton width={120} height={14} />
                <Skeleton width={160} height={56} />
                <Skeleton width={180} height={14} />
                <Skeleton width={260} height={40} radius={radii.full} color="surfaceMuted" />
            </Card>
            <ListSkeleton itemCount={1} />
            <Skeleton height={146} radius={radii.card} color="surfaceMuted" />
        </>
    );
}

const styles = StyleSheet.create({
    amountCard: { alignItems: 'center' }
});
