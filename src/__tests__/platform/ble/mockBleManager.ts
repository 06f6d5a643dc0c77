import { BleError, BleErrorCode, BleManager, fullUUID, State } from 'react-native-ble-plx';

import { sleep } from '../../../printing/timers';

const DEFAULT_OPTIONS = {
    state: State.PoweredOn,
    advertisements: [],
    scanErrorCode: null,
    connectErrorCode: null,
    /** Null makes the MTU request fail. */
    mtu: 185,
    characteristics: [
        { service: '18f0', uuid: '2af0', isNotifiable: true },
        { service: '18f0', uuid: '2af1', isWritableWithResponse: true, isWritableWithoutResponse: true }
    ],
    bufferByteCount: Infinity,
    consumedBytesPerMs: 1000
};

function createBleError(errorCode) {
    return new BleError({ errorCode }, { [errorCode]: `BLE error ${errorCode}` });
}

/**
 * Makes the mocked `BleManager` constructor return a manager with one printer in range, and returns that printer.
 * It reproduces the library's pitfalls: the state starts as Unknown, the MTU is 23 until requested, a value longer
 * than the MTU allows is truncated, a write without response is dropped when the buffer is full, and one disconnect
 * surfaces through the write, the monitor and the listener.
 */
export function mockBleManager(overrides = {}) {
    const options = { ...DEFAULT_OPTIONS, ...overrides };
    const disconnectListeners = new Set();
    const monitorListeners = new Set();
    let mtu = 23;
    let bufferEmptyTime = 0;
    let isWriting = false;

    const printer = {
        isConnected: false,
        isResponsive: true,
        isScanning: false,
        scanStartTimes: [],
        writes: [],
        monitoredUuid: null,
        getReceivedBytes: () => Buffer.concat(printer.writes.map((write) => write.bytes)),
        notify: (bytes) =>
            monitorListeners.forEach((listener) => listener(null, { value: Buffer.from(bytes).toString('base64') })),
        disconnect() {
            printer.isConnected = false;
            monitorListeners.forEach((listener) => listener(createBleError(BleErrorCode.DeviceDisconnected), null));
            disconnectListeners.forEach((listener) => listener(null, device));
        }
    };

    function subscribe(listeners, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    }

    function assertConnected() {
        if (!printer.isConnected) {
            throw createBleError(BleErrorCode.DeviceNotConnected);
        }
    }

    function hasBufferSpace(byteCount) {
        const bufferedByteCount = Math.max(0, bufferEmptyTime - Date.now()) * options.consumedBytesPerMs;
        return bufferedByteCount + byteCount <= options.bufferByteCount;
    }

    async function write(uuid, value, hasResponse) {
        if (isWriting) {
            throw createBleError(BleErrorCode.CharacteristicWriteFailed);
        }
        const bytes = Buffer.from(value, 'base64').subarray(0, mtu - 3);
        isWriting = true;
        await (printer.isResponsive ? Promise.resolve() : new Promise(() => {}));
        while (hasResponse && !hasBufferSpace(bytes.length)) {
            await sleep(5);
        }
        isWriting = false;
        assertConnected();
        if (hasBufferSpace(bytes.length)) {
            bufferEmptyTime = Math.max(bufferEmptyTime, Date.now()) + bytes.length / options.consumedBytesPerMs;
            printer.writes.push({ uuid, bytes, hasResponse });
        }
        return {};
    }

    function createCharacteristic({ service, uuid, ...properties }) {
        return {
            ...properties,
            serviceUUID: fullUUID(service),
            uuid: fullUUID(uuid),
            writeWithResponse: (value) => write(uuid, value, true),
            writeWithoutResponse: (value) => write(uuid, value, false),
            monitor(listener) {
                printer.monitoredUuid = uuid;
                return subscribe(monitorListeners, listener);
            }
        };
    }

    const device = {
        mtu,
        async requestMTU() {
            if (options.mtu === null) {
                throw createBleError(BleErrorCode.DeviceMTUChangeFailed);
            }
            mtu = options.mtu;
            return { ...device, mtu };
        },
        discoverAllServicesAndCharacteristics: async () => device,
        services: async () =>
            options.characteristics.map((entry) => ({ characteristics: async () => [createCharacteristic(entry)] })),
        onDisconnected: (listener) => subscribe(disconnectListeners, listener),
        async cancelConnection() {
            assertConnected();
            printer.disconnect();
        }
    };

    const manager = {
        onStateChange(listener) {
            listener(State.Unknown);
            const timer = setTimeout(() => listener(options.state), 100);
            return { remove: () => clearTimeout(timer) };
        },
        async startDeviceScan(serviceUuids, _options, listener) {
            printer.isScanning = true;
            printer.scanStartTimes.push(Date.now());
            if (options.scanErrorCode !== null) {
                listener(createBleError(options.scanErrorCode), null);
            } else if (serviceUuids === null) {
                options.advertisements.forEach((advertisement) => listener(null, { mtu: 23, ...advertisement }));
            }
        },
        stopDeviceScan: async () => void (printer.isScanning = false),
        async connectToDevice() {
            if (options.connectErrorCode !== null) {
                throw createBleError(options.connectErrorCode);
            }
            printer.isConnected = true;
            return device;
        }
    };

    jest.mocked(BleManager).mockReset().mockReturnValue(manager);
    return printer;
}
