import { AddMechanicScreen } from '../screens/admin/AddMechanicScreen';
import { BatchDetailScreen } from '../screens/admin/BatchDetailScreen';
import { ChangePinScreen } from '../screens/account/ChangePinScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { FraudAlertsScreen } from '../screens/admin/FraudAlertsScreen';
import { ImportPartsScreen } from '../screens/admin/ImportPartsScreen';
import { MechanicDetailScreen } from '../screens/admin/MechanicDetailScreen';
import { NewBatchScreen } from '../screens/admin/NewBatchScreen';
import { NotificationsScreen } from '../screens/account/NotificationsScreen';
import { PartFormScreen } from '../screens/admin/PartFormScreen';
import { PartsScreen } from '../screens/admin/PartsScreen';
import { PrintScreen } from '../screens/admin/PrintScreen';
import { ReportsScreen } from '../screens/admin/ReportsScreen';
import { SettingsScreen } from '../screens/admin/SettingsScreen';
import { TodayScansScreen } from '../screens/admin/TodayScansScreen';
import { VerifyScreen } from '../screens/admin/VerifyScreen';
import { AdminTabs } from './AdminTabs';
import { cameraScreenOptions, Stack, stackScreenOptions } from './stack';

export function AdminNavigator() {
    return (
        <Stack.Navigator screenOptions={stackScreenOptions}>
            <Stack.Screen name="AdminTabs" component={AdminTabs} />
            <Stack.Screen name="TodayScans" component={TodayScansScreen} />
            <Stack.Screen name="AddMechanic" component={AddMechanicScreen} />
            <Stack.Screen name="MechanicDetail" component={MechanicDetailScreen} />
            <Stack.Screen name="FraudAlerts" component={FraudAlertsScreen} />
            <Stack.Screen name="NewBatch" component={NewBatchScreen} />
            <Stack.Screen name="BatchDetail" component={BatchDetailScreen} />
            <Stack.Screen name="Print" component={PrintScreen} />
            <Stack.Screen name="Parts" component={PartsScreen} />
            <Stack.Screen name="PartForm" component={PartFormScreen} />
            <Stack.Screen name="ImportParts" component={ImportPartsScreen} />
            <Stack.Screen name="Verify" component={VerifyScreen} options={cameraScreenOptions} />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        </Stack.Navigator>
    );
}
