import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Scan } from '../../services/schema.gen';
import { formatSignedNumber } from '../../utils/formatters';
import { MechanicRow } from '../mechanics/MechanicRow';
import { Text } from '../Text';

export function ScanRow({ scan, onPress }: { scan: Scan; onPress: () => void }) {
    const { formatTime } = useDateFormatter();

    const trailing = (
        <View style={styles.trailing}>
            <Text variant="bodyStrong" color="success" isTabular>
                {formatSignedNumber(scan.points)}
            </Text>
            <Text variant="detail" color="textMuted">
                {formatTime(scan.createdAt)}
            </Text>
        </View>
    );
    return <MechanicRow mechanic={scan.mechanic} subtitle={scan.partName} trailing={trailing} onPress={onPress} />;
}

const styles = StyleSheet.create({
    trailing: { alignItems: 'flex-end' }
});
