import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';

import { createBlePrinterTransport } from '../../../platform/ble/blePrinterTransport';
import { settleWithTimers } from '../../printing/settleWithTimers';
import { mockBleManager } from './mockBleManager';

jest.mock('react-native-ble-plx', () => ({ ...jest.requireActual('react-native-ble-plx'), BleManager: jest.fn() }));

async function scanDevices() {
    const devices = [];
    await settleWithTimers(
        createBlePrinterTransport().scan((device) => devices.push(device), new AbortController().signal)
    );
    return devices;
}

async function scanForDuration(transport, durationMs) {
    const controller = new AbortController();
    const pendingScan = transport.scan(jest.fn(), controller.signal);
    await jest.advanceTimersByTimeAsync(durationMs);
    controller.abort();
    await pendingScan;
}

function mockAndroid(apiLevel, permissionResult) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    return jest
        .spyOn(PermissionsAndroid, 'requestMultiple')
        .mockImplementation(async (permissions) =>
            Object.fromEntries(permissions.map((name) => [name, permissionResult]))
        );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

describe('scan', () => {
    it('creates no manager, and so shows no prompt, before first use', () => {
        mockBleManager();

        createBlePrinterTransport();

        expect(BleManager).not.toHaveBeenCalled();
    });

    it.each([
        [{ name: 'MPT-II' }, true],
        [{ localName: 'BlueTooth Printer' }, true],
        [{ name: 'RPP02N' }, true],
        [{ name: 'Q2', serviceUUIDs: ['000018f0-0000-1000-8000-00805f9b34fb'] }, true],
        [{ serviceUUIDs: ['18F0'] }, true],
        [{ name: 'Posture band' }, false]
    ])('classifies %j with isLikelyPrinter %s', async (advertisement, isLikelyPrinter) => {
        mockBleManager({ advertisements: [{ id: 'AA:BB', ...advertisement }] });

        expect(await scanDevices()).toMatchObject([{ id: 'AA:BB', isLikelyPrinter }]);
    });

    it('omits a device that has neither a name nor a printer service', async () => {
        mockBleManager({ advertisements: [{ id: 'AA:BB', name: null }] });

        expect(await scanDevices()).toEqual([]);
    });

    it('stops when aborted', async () => {
        const printer = mockBleManager();

        await scanForDuration(createBlePrinterTransport(), 500);

        expect(printer).toMatchObject({ scanStartTimes: [expect.any(Number)], isScanning: false });
    });

    it('delays a sixth scan until 30 s after the first', async () => {
        const { scanStartTimes } = mockBleManager();
        const transport = createBlePrinterTransport();

        for (const durationMs of [500, 500, 500, 500, 500, 30_000]) {
            await scanForDuration(transport, durationMs);
        }

        expect(scanStartTimes.map((time) => time - scanStartTimes[0])).toEqual([0, 500, 1000, 1500, 2000, 30_000]);
    });

    it.each([
        [{ state: State.PoweredOff }, 'bluetooth_off'],
        [{ state: State.Unauthorized }, 'permission_denied'],
        [{ state: State.Unsupported }, 'bluetooth_unsupported'],
        [{ scanErrorCode: BleErrorCode.LocationServicesDisabled }, 'location_off'],
        [{ scanErrorCode: BleErrorCode.ScanStartFailed }, 'scan_failed']
    ])('reports %j as %s', async (options, code) => {
        mockBleManager(options);

        await expect(scanDevices()).rejects.toMatchObject({ code });
    });

    it.each([
        [30, ['android.permission.ACCESS_FINE_LOCATION']],
        [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']]
    ])('requests the permissions of Android API level %i', async (apiLevel, expectedPermissions) => {
        mockBleManager();
        const requestMultiple = mockAndroid(apiLevel, 'granted');

        await scanDevices();

        expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    it('reports a refused Android permission although the state is PoweredOn', async () => {
        mockBleManager();
        mockAndroid(34, 'never_ask_again');

        await expect(scanDevices()).rejects.toMatchObject({ code: 'permission_denied' });
    });
});
