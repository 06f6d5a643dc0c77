import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { TabScreenProps } from '../../navigation/routes';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';

const shortcuts = [
    { route: 'History', labelKey: 'tabs.history', icon: 'time-outline' },
    { route: 'Redeem', labelKey: 'home.redeem', icon: 'gift-outline' },
    { route: 'Refer', labelKey: 'home.refer', icon: 'person-add-outline' },
    { route: 'Leaderboard', labelKey: 'tabs.leaderboard', icon: 'trophy-outline' }
] as const;

/** The narrowest window in which the longest label, "Leaderboard", fits a quarter of the row at font scale 1. */
const SINGLE_ROW_MIN_WIDTH = 380;

export function HomeShortcuts() {
    const { t } = useTranslation();
    const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
    const { width, fontScale } = useWindowDimensions();
    const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH * fontScale;
    const flexBasis = useHasLargeText() ? '100%' : '40%';

    return (
        <View style={styles.grid}>
            {shortcuts.map(({ route, labelKey, icon }) => (
                <Card
                    key={route}
                    onPress={() => navigation.navigate(route)}
                    style={isSingleRow ? styles.quarterTile : [styles.wideTile, { flexBasis }]}
                >
                    <IconCircle icon={icon} size={isSingleRow ? 44 : 38} />
                    <Text variant={isSingleRow ? 'captionStrong' : 'label'}>{t(labelKey)}</Text>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    quarterTile: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 0, paddingVertical: spacing.md },
    wideTile: {
        flexGrow: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.sm
    }
});
