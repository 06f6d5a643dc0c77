import { BleErrorCode } from 'react-native-ble-plx';

import { createBlePrinterTransport } from '../../../platform/ble/blePrinterTransport';
import { settleWithTimers } from '../../printing/settleWithTimers';
import { mockBleManager } from './mockBleManager';

jest.mock('react-native-ble-plx', () => ({ ...jest.requireActual('react-native-ble-plx'), BleManager: jest.fn() }));

// The size of a standard label, with every byte value and a period that is no multiple of a chunk.
const PAYLOAD = Uint8Array.from({ length: 11_173 }, (_value, index) => index % 257);

async function connectPrinter(options = {}) {
    const printer = mockBleManager(options);
    const listener = { onData: jest.fn(), onDisconnect: jest.fn() };
    const connection = await settleWithTimers(createBlePrinterTransport().connect('printer', listener));
    return { printer, listener, connection };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('write', () => {
    it.each([
        [23, 20],
        [185, 100],
        [517, 100],
        [null, 20]
    ])('delivers intact bytes at MTU %s in chunks of %i', async (mtu, expectedChunkByteCount) => {
        const { printer, connection } = await connectPrinter({ mtu });

        await settleWithTimers(connection.write(PAYLOAD));

        expect(printer.getReceivedBytes().equals(PAYLOAD)).toBe(true);
        expect(printer.writes[0].bytes).toHaveLength(expectedChunkByteCount);
    });

    it.each([
        ['isWritableWithResponse', 185],
        ['isWritableWithoutResponse', 23],
        ['isWritableWithoutResponse', 517]
    ])('delivers intact bytes to a slow printer with a 128-byte buffer (%s, MTU %i)', async (property, mtu) => {
        const { printer, connection } = await connectPrinter({
            mtu,
            characteristics: [{ service: '18f0', uuid: '2af1', [property]: true }],
            bufferByteCount: 128,
            consumedBytesPerMs: 2.6
        });

        await settleWithTimers(connection.write(PAYLOAD));

        expect(printer.getReceivedBytes().equals(PAYLOAD)).toBe(true);
    });

    it('writes with response when the printer offers both kinds', async () => {
        const { printer, connection } = await connectPrinter();

        await settleWithTimers(connection.write(Uint8Array.of(1)));

        expect(printer.writes).toMatchObject([{ hasResponse: true }]);
    });

    it('disconnects with no_response when a write is never acknowledged', async () => {
        const { printer, connection } = await connectPrinter();
        printer.isResponsive = false;

        await expect(settleWithTimers(connection.write(PAYLOAD))).rejects.toMatchObject({ code: 'no_response' });

        expect(printer.isConnected).toBe(false);
    });

    it('reports once a disconnect that surfaces through the write, the monitor and the listener', async () => {
        const { printer, listener, connection } = await connectPrinter();

        const pendingWrite = connection.write(PAYLOAD);
        printer.disconnect();

        await expect(settleWithTimers(pendingWrite)).rejects.toMatchObject({ code: 'disconnected' });
        expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
    });
});

describe('connect', () => {
    const createWritable = (service, uuid) => ({ service, uuid, isWritableWithResponse: true });
    const createNotifiable = (service, uuid) => ({ service, uuid, isNotifiable: true });
    const deviceName = createWritable('1800', '2a00');
    const vendorService = [createWritable('fff0', 'fff2'), createNotifiable('fff0', 'fff1')];
    const pocketPrinterService = [
        createNotifiable('ff00', 'ff03'),
        createNotifiable('ff00', 'ff01'),
        createWritable('ff00', 'ff02')
    ];

    it('passes notifications on as bytes', async () => {
        const { printer, listener } = await connectPrinter();

        printer.notify([0x00, 0xff]);

        expect(listener.onData).toHaveBeenCalledWith(Uint8Array.of(0x00, 0xff));
    });

    it.each([
        ['a known profile to a vendor service', [...vendorService, ...pocketPrinterService], ['ff02', 'ff01']],
        ['a vendor service to a generic one', [deviceName, ...vendorService], ['fff2', 'fff1']]
    ])('prefers %s', async (_description, characteristics, expectedUuids) => {
        const { printer, connection } = await connectPrinter({ characteristics });

        await settleWithTimers(connection.write(Uint8Array.of(1)));

        expect([printer.writes[0].uuid, printer.monitoredUuid]).toEqual(expectedUuids);
    });

    it.each([
        ['only generic services', [deviceName]],
        ['the ae30 service, which is not ESC/POS', [createWritable('ae30', 'ae01')]]
    ])('disconnects from a device with %s', async (_description, characteristics) => {
        const printer = mockBleManager({ characteristics });

        const pendingConnection = createBlePrinterTransport().connect('printer', {});

        await expect(settleWithTimers(pendingConnection)).rejects.toMatchObject({ code: 'unsupported_printer' });
        expect(printer.isConnected).toBe(false);
    });

    it.each([
        [BleErrorCode.OperationTimedOut, 'connection_failed'],
        [BleErrorCode.DeviceConnectionFailed, 'connection_failed'],
        [BleErrorCode.BluetoothPoweredOff, 'bluetooth_off']
    ])('reports error %i as %s', async (connectErrorCode, code) => {
        await expect(connectPrinter({ connectErrorCode })).rejects.toMatchObject({ code });
    });
});
