import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useSummaryQuery } from '../hooks/adminHome/useSummaryQuery';
import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { BatchesScreen } from '../screens/admin/BatchesScreen';
import { ClaimsScreen } from '../screens/admin/ClaimsScreen';
import { MechanicsScreen } from '../screens/admin/MechanicsScreen';
import { MoreScreen } from '../screens/admin/MoreScreen';
import type { AdminTabParamList } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<AdminTabParamList>();

export function AdminTabs() {
    const { t } = useTranslation();
    const summary = useSummaryQuery().data;
    return (
        <Tabs.Navigator tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
            <Tabs.Screen
                name="AdminHome"
                component={AdminHomeScreen}
                options={createTabOptions(t('tabs.home'), 'home')}
            />
            <Tabs.Screen
                name="Batches"
                component={BatchesScreen}
                options={createTabOptions(t('tabs.batches'), 'qr-code')}
            />
            <Tabs.Screen
                name="Mechanics"
                component={MechanicsScreen}
                options={createTabOptions(t('tabs.mechanics'), 'people', summary?.pendingRegistrationCount)}
            />
            <Tabs.Screen
                name="Claims"
                component={ClaimsScreen}
                options={createTabOptions(t('tabs.claims'), 'wallet', summary?.openClaimCount)}
            />
            <Tabs.Screen
                name="More"
                component={MoreScreen}
                options={createTabOptions(t('tabs.more'), 'grid', summary?.openFraudAlertCount)}
            />
        </Tabs.Navigator>
    );
}
