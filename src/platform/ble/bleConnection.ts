import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic, Device } from 'react-native-ble-plx';

import { raceTimeout, sleep } from '../../printing/timers';
import { PrinterError, type PrinterConnection, type PrinterConnectionListener } from '../printerTransport';
import { toPrinterError } from './bleErrors';
import { selectPrinterCharacteristics, type PrinterCharacteristics } from './printerProfiles';

const CONNECT_TIMEOUT_MS = 10_000;
const DISCOVERY_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 5_000;
const MIN_MTU = 23;
const REQUESTED_MTU = 185;
const ATT_HEADER_BYTE_COUNT = 3;
const MAX_CHUNK_BYTE_COUNT = 100;
// A write without response has no flow control, so the rate must stay below what a slow printer consumes.
const UNACKNOWLEDGED_BYTES_PER_MS = 2.5;

interface PrinterChannel extends PrinterCharacteristics {
    chunkByteCount: number;
}

function disconnectDevice(device: Device): void {
    // cancelConnection rejects when the device has already disconnected, which is the intended state.
    device.cancelConnection().catch(() => undefined);
}

async function discoverChannel(device: Device): Promise<PrinterChannel> {
    const { mtu } = await device.requestMTU(REQUESTED_MTU).catch(() => ({ mtu: MIN_MTU }));
    await device.discoverAllServicesAndCharacteristics();
    const services = await device.services();
    const characteristics = await Promise.all(services.map((service) => service.characteristics()));
    return {
        ...selectPrinterCharacteristics(characteristics.flat()),
        chunkByteCount: Math.min(mtu - ATT_HEADER_BYTE_COUNT, MAX_CHUNK_BYTE_COUNT)
    };
}

async function writeChunk(characteristic: Characteristic, chunk: Uint8Array): Promise<void> {
    const value = fromByteArray(chunk);
    const pendingWrite = characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(value)
        : characteristic.writeWithoutResponse(value);
    if ((await raceTimeout(pendingWrite, WRITE_TIMEOUT_MS)) === null) {
        throw new PrinterError('no_response');
    }
    if (!characteristic.isWritableWithResponse) {
        await sleep(Math.ceil(chunk.length / UNACKNOWLEDGED_BYTES_PER_MS));
    }
}

function createConnection(
    device: Device,
    { writeCharacteristic, notifyCharacteristic, chunkByteCount }: PrinterChannel,
    listener: PrinterConnectionListener
): PrinterConnection {
    let isOpen = true;
    const disconnectSubscription = device.onDisconnected(close);
    // A monitor error is either a disconnect, which onDisconnected reports, or a printer without notifications.
    const notifySubscription = notifyCharacteristic?.monitor((_error, characteristic) => {
        if (characteristic?.value) {
            listener.onData(toByteArray(characteristic.value));
        }
    });

    function close() {
        if (!isOpen) {
            return;
        }
        isOpen = false;
        disconnectSubscription.remove();
        notifySubscription?.remove();
        disconnectDevice(device);
        listener.onDisconnect();
    }

    async function write(bytes: Uint8Array) {
        try {
            for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
                await writeChunk(writeCharacteristic, bytes.subarray(offset, offset + chunkByteCount));
            }
        } catch (error) {
            close();
            throw toPrinterError(error, 'disconnected');
        }
    }

    return { write, close };
}

export async function openBleConnection(
    manager: BleManager,
    deviceId: string,
    listener: PrinterConnectionListener
): Promise<PrinterConnection> {
    const device = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    try {
        const channel = await raceTimeout(discoverChannel(device), DISCOVERY_TIMEOUT_MS);
        if (channel === null) {
            throw new PrinterError('connection_failed');
        }
        return createConnection(device, channel, listener);
    } catch (error) {
        disconnectDevice(device);
        throw error;
    }
}
