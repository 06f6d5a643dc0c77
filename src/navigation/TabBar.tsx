import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { sizes } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

const ICON_SIZE = 24;

type TabIconName = 'home' | 'time' | 'trophy' | 'person' | 'qr-code' | 'people' | 'wallet' | 'grid';

export function createTabOptions(title: string, icon: TabIconName, badgeCount?: number): BottomTabNavigationOptions {
    return {
        title,
        headerShown: false,
        tabBarBadge: badgeCount,
        tabBarIcon: ({ focused, size }) => (
            <Icon name={focused ? icon : `${icon}-outline`} size={size} color={focused ? 'primary' : 'textMuted'} />
        )
    };
}

/** Replaces the default bar, whose fixed height clips Devanagari and scaled labels. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return (
        <View
            role="tablist"
            style={[
                styles.bar,
                { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom }
            ]}
        >
            {state.routes.map((route, index) => {
                const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
                const isFocused = index === state.index;
                const color = isFocused ? 'primary' : 'textMuted';
                const badgeCount = Number(tabBarBadge ?? 0);
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-label={title}
                        aria-selected={isFocused}
                        accessibilityHint={badgeCount > 0 ? t('tabs.waitingCount', { count: badgeCount }) : undefined}
                        onPress={() => navigation.navigate(route.name, route.params)}
                        style={styles.tab}
                    >
                        {tabBarIcon?.({ focused: isFocused, size: ICON_SIZE, color: colors[color] })}
                        <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                            {title}
                        </Text>
                        <CountBadge count={badgeCount} style={styles.badge} />
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1 },
    tab: { flex: 1, minHeight: sizes.control, alignItems: 'center', justifyContent: 'center', gap: 2 },
    badge: { top: 3, left: '53%' }
});
