import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';

import { raceTimeout, sleep } from '../../printing/timers';
import type { DiscoveredDevice, PrinterTransport } from '../printerTransport';
import { openBleConnection } from './bleConnection';
import { toPrinterError } from './bleErrors';
import { getReadyManager } from './bleManager';
import { isLikelyPrinter } from './printerProfiles';

const SCAN_DURATION_MS = 10_000;
// Android reports neither results nor an error for a sixth scan start within 30 s.
const MAX_SCAN_STARTS_PER_WINDOW = 5;
const SCAN_START_WINDOW_MS = 30_000;

/** Returns null for a device that has neither a name nor a printer service, such as a beacon. */
function toDiscoveredDevice(device: Device): DiscoveredDevice | null {
    const name = (device.localName ?? device.name ?? '').trim();
    const isPrinter = isLikelyPrinter(name, device.serviceUUIDs ?? []);
    if (name === '' && !isPrinter) {
        return null;
    }
    return { id: device.id, name: name || device.id, isLikelyPrinter: isPrinter };
}

async function runScan(manager: BleManager, onDiscover: (device: DiscoveredDevice) => void, signal: AbortSignal) {
    const interruption = new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        // No service filter: printers often omit their service from advertisements.
        manager
            .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
                const discoveredDevice = device && toDiscoveredDevice(device);
                if (error) {
                    reject(error);
                } else if (discoveredDevice) {
                    onDiscover(discoveredDevice);
                }
            })
            .catch(reject);
    });
    try {
        await raceTimeout(interruption, SCAN_DURATION_MS);
    } finally {
        await manager.stopDeviceScan();
    }
}

export function createBlePrinterTransport(): PrinterTransport {
    let scanStartTimes: number[] = [];

    async function waitForScanQuota(signal: AbortSignal) {
        const oldestStartTime = scanStartTimes.at(-MAX_SCAN_STARTS_PER_WINDOW);
        if (oldestStartTime !== undefined) {
            await sleep(Math.max(0, oldestStartTime + SCAN_START_WINDOW_MS - performance.now()), signal);
        }
    }

    return {
        async scan(onDiscover, signal) {
            try {
                const manager = await getReadyManager();
                await waitForScanQuota(signal);
                if (!signal.aborted) {
                    scanStartTimes = [...scanStartTimes, performance.now()].slice(-MAX_SCAN_STARTS_PER_WINDOW);
                    await runScan(manager, onDiscover, signal);
                }
            } catch (error) {
                throw toPrinterError(error, 'scan_failed');
            }
        },

        async connect(deviceId, listener) {
            try {
                return await openBleConnection(await getReadyManager(), deviceId, listener);
            } catch (error) {
                throw toPrinterError(error, 'connection_failed');
            }
        }
    };
}
