import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
    label: string;
    detail?: string;
    isSelected: boolean;
    onSelect: () => void;
}

export function RadioRow({ label, detail, isSelected, onSelect }: RadioRowProps) {
    return (
        <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.row}>
            <View style={styles.text}>
                <Text variant="bodyStrong">{label}</Text>
                {detail ? (
                    <Text variant="detail" color="textMuted">
                        {detail}
                    </Text>
                ) : null}
            </View>
            <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'primary' : 'textMuted'}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm
    },
    text: { flex: 1 }
});
