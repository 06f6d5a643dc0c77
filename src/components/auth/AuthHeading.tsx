import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from '../Text';

export function AuthHeading({ title, message }: { title: string; message: string }) {
    return (
        <View style={styles.heading}>
            <Text variant="title" color="onHeader" role="heading">
                {title}
            </Text>
            <Text color="onHeaderMuted">{message}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: spacing.xs, padding: spacing.xs, paddingTop: spacing.lg }
});
