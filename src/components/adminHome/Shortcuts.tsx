import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';

const shortcuts = [
    { name: 'newBatch', icon: 'add', screen: 'NewBatch' },
    { name: 'verify', icon: 'shield-checkmark-outline', screen: 'Verify' },
    { name: 'reports', icon: 'bar-chart-outline', screen: 'Reports' },
    { name: 'parts', icon: 'cube-outline', screen: 'Parts' }
] as const;

export function Shortcuts() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const flexBasis = useHasLargeText() ? '100%' : '40%';

    return (
        <View style={styles.grid}>
            {shortcuts.map(({ name, icon, screen }) => (
                <Card key={name} onPress={() => navigation.navigate(screen)} style={[styles.shortcut, { flexBasis }]}>
                    <IconCircle icon={icon} size={40} />
                    <Text variant="label" style={styles.label}>
                        {t(`adminHome.shortcuts.${name}`)}
                    </Text>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    shortcut: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.md,
        paddingRight: spacing.xs
    },
    label: { flex: 1 }
});
