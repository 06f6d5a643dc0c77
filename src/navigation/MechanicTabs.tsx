import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ProfileScreen } from '../screens/account/ProfileScreen';
import { HistoryScreen } from '../screens/mechanic/HistoryScreen';
import { HomeScreen } from '../screens/mechanic/HomeScreen';
import { LeaderboardScreen } from '../screens/mechanic/LeaderboardScreen';
import type { MechanicTabParamList } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<MechanicTabParamList>();

export function MechanicTabs() {
    const { t } = useTranslation();
    return (
        <Tabs.Navigator tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
            <Tabs.Screen name="Home" component={HomeScreen} options={createTabOptions(t('tabs.home'), 'home')} />
            <Tabs.Screen
                name="History"
                component={HistoryScreen}
                options={createTabOptions(t('tabs.history'), 'time')}
            />
            <Tabs.Screen
                name="Leaderboard"
                component={LeaderboardScreen}
                options={createTabOptions(t('tabs.leaderboard'), 'trophy')}
            />
            <Tabs.Screen
                name="Profile"
                component={ProfileScreen}
                options={createTabOptions(t('tabs.profile'), 'person')}
            />
        </Tabs.Navigator>
    );
}
