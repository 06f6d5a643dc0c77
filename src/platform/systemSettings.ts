import { Linking, Platform } from 'react-native';

export interface SystemSettings {
    openAppSettings: () => Promise<void>;
    openBluetoothSettings: () => Promise<void>;
    openLocationSettings: () => Promise<void>;
}

/** iOS has no public link to a system settings page, so it opens the app's own page. */
function openSettingsPage(androidIntentAction: string): Promise<void> {
    return Platform.OS === 'android' ? Linking.sendIntent(androidIntentAction) : Linking.openSettings();
}

export const deviceSystemSettings: SystemSettings = {
    openAppSettings: () => Linking.openSettings(),
    openBluetoothSettings: () => openSettingsPage('android.settings.BLUETOOTH_SETTINGS'),
    openLocationSettings: () => openSettingsPage('android.settings.LOCATION_SOURCE_SETTINGS')
};
