import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Subscription } from 'react-native-ble-plx';

import { raceTimeout } from '../../printing/timers';
import { PrinterError, type PrinterErrorCode } from '../printerTransport';

const ANDROID_12_API_LEVEL = 31;
// iOS stays in State.Unknown while its permission prompt is open.
const STATE_TIMEOUT_MS = 60_000;

const STATE_ERROR_CODES: Partial<Record<State, PrinterErrorCode>> = {
    [State.Unsupported]: 'bluetooth_unsupported',
    [State.Unauthorized]: 'permission_denied'
};

async function requestAndroidPermissions(apiLevel: number): Promise<void> {
    const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    const permissions = apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
    const results = await PermissionsAndroid.requestMultiple(permissions);
    if (permissions.some((permission) => results[permission] !== PermissionsAndroid.RESULTS.GRANTED)) {
        throw new PrinterError('permission_denied');
    }
}

async function waitForStableState(manager: BleManager): Promise<State> {
    let subscription: Subscription | undefined;
    const stableState = new Promise<State>((resolve) => {
        subscription = manager.onStateChange((state) => {
            if (state !== State.Unknown && state !== State.Resetting) {
                resolve(state);
            }
        }, true);
    });
    const state = await raceTimeout(stableState, STATE_TIMEOUT_MS);
    subscription?.remove();
    return state ?? State.Unknown;
}

/** Returns the manager once Bluetooth is permitted and powered on. */
export async function getReadyManager(): Promise<BleManager> {
    if (Platform.OS === 'android') {
        await requestAndroidPermissions(Platform.Version);
    }
    // The constructor returns a singleton. Its first call shows the iOS permission prompt, so it must not run on import.
    const manager = new BleManager();
    const state = await waitForStableState(manager);
    if (state !== State.PoweredOn) {
        throw new PrinterError(STATE_ERROR_CODES[state] ?? 'bluetooth_off');
    }
    return manager;
}
