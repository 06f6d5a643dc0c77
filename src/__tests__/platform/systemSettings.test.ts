import { Linking, Platform } from 'react-native';

import { deviceSystemSettings } from '../../platform/systemSettings';

it.each([
    ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS'],
    ['openLocationSettings', 'android.settings.LOCATION_SOURCE_SETTINGS']
])('%s sends the intent %s on Android', async (methodName, expectedAction) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await deviceSystemSettings[methodName]();

    expect(Linking.sendIntent).toHaveBeenLastCalledWith(expectedAction);
});

it('opens the settings page of the app on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await deviceSystemSettings.openBluetoothSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
