import { ChangePinScreen } from '../screens/account/ChangePinScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { NotificationsScreen } from '../screens/account/NotificationsScreen';
import { RedeemScreen } from '../screens/mechanic/RedeemScreen';
import { ReferScreen } from '../screens/mechanic/ReferScreen';
import { ScanScreen } from '../screens/mechanic/ScanScreen';
import { UpiScreen } from '../screens/account/UpiScreen';
import { MechanicTabs } from './MechanicTabs';
import { cameraScreenOptions, Stack, stackScreenOptions } from './stack';

export function MechanicNavigator() {
    return (
        <Stack.Navigator screenOptions={stackScreenOptions}>
            <Stack.Screen name="MechanicTabs" component={MechanicTabs} />
            <Stack.Screen name="Scan" component={ScanScreen} options={cameraScreenOptions} />
            <Stack.Screen name="Redeem" component={RedeemScreen} />
            <Stack.Screen name="Refer" component={ReferScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="ChangePin" component={ChangePinScreen} />
            <Stack.Screen name="Upi" component={UpiScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Navigator>
    );
}
