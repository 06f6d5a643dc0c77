import { AddMechanicScreen } from '../screens/admin/AddMechanicScreen';
import { BatchDetailScreen } from '../screens/admin/BatchDetailScreen';
import { usePrintProgressSync } from '../hooks/print/usePrintProgressSync';
import { ChangePinScreen } from '../screens/account/ChangePinScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { EditPartScreen } from '../screens/admin/EditPartScreen';
import { FraudAlertsScreen } from '../screens/admin/FraudAlertsScreen';
import { ImportPartsScreen } from '../screens/admin/ImportPartsScreen';
import { MechanicDetailScreen } from '../screens/admin/MechanicDetailScreen';
import { NewBatchScreen } from '../screens/admin/NewBatchScreen';
import { NotificationsScreen } from '../screens/account/NotificationsScreen';
import { NewPartScreen } from '../screens/admin/NewPartScreen';
import { PartPickerScreen } from '../screens/admin/PartPickerScreen';
import { PartsScreen } from '../screens/admin/PartsScreen';
import { PrintScreen } from '../screens/admin/PrintScreen';
import { ReportsScreen } from '../screens/admin/ReportsScreen';
import { SettingsScreen } from '../screens/admin/SettingsScreen';
import { TodayScansScreen } from '../screens/admin/TodayScansScreen';
import { VerifyScreen } from '../screens/admin/VerifyScreen';
import { AdminTabs } from './AdminTabs';
import { cameraScreenOptions, Stack, stackScreenOptions } from './stack';

export function AdminNavigator() {
    usePrintProgressSync();
    return (
        <Stack.Navigator screenOptions={stackScreenOptions}>
            <Stack.Screen name="AdminTabs" component={AdminTabs} />
            <Stack.Screen name="TodayScans" component={TodayScansScreen} />
            <Stack.Screen name="AddMechanic" component={AddMechanicScreen} />
            <Stack.Screen
                name="MechanicDetail"
                component={MechanicDetailScreen}
                getId={({ params }) => params.mechanicId}
            />
            <Stack.Screen name="FraudAlerts" component={FraudAlertsScreen} />
            <Stack.Screen name="NewBatch" component={NewBatchScreen} />
            <Stack.Screen name="BatchDetail" component={BatchDetailScreen} />
            <Stack.Screen name="Print" component={PrintScreen} />
            <Stack.Screen name="Parts" component={PartsScreen} />
            <Stack.Screen name="PartPicker" component={PartPickerScreen} />
            <Stack.Screen name="NewPart" component={NewPartScreen} />
            <Stack.Screen name="EditPart" component={EditPartScreen} />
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
