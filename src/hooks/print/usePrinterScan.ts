import { useEffect, useState } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { DiscoveredDevice } from '../../platform/printerTransport';

interface ScanState {
    isScanning: boolean;
    devices: DiscoveredDevice[];
    error: unknown;
}

const STARTED_SCAN: ScanState = { isScanning: true, devices: [], error: null };

/** Appends `device`, or replaces the entry that has its id. */
function mergeDevice(devices: DiscoveredDevice[], device: DiscoveredDevice): DiscoveredDevice[] {
    return [...new Map([...devices, device].map((entry) => [entry.id, entry])).values()];
}

/** Scans from mount until the scan period ends, `stopScan` is called, or the component unmounts. */
export function usePrinterScan() {
    const { printerTransport } = useDependencies();
    const [state, setState] = useState(STARTED_SCAN);

    useEffect(() => {
        if (!state.isScanning) {
            return;
        }
        const controller = new AbortController();
        const reportedDevices = new Set<string>();

        // Android reports every advertisement, many times a second.
        function addDevice(device: DiscoveredDevice) {
            const deviceJson = JSON.stringify(device);
            if (!reportedDevices.has(deviceJson)) {
                reportedDevices.add(deviceJson);
                setState((current) => ({ ...current, devices: mergeDevice(current.devices, device) }));
            }
        }

        function endScan(error: unknown = null) {
            if (!controller.signal.aborted) {
                setState((current) => ({ ...current, isScanning: false, error }));
            }
        }

        printerTransport.scan(addDevice, controller.signal).then(endScan, endScan);
        return () => controller.abort();
    }, [printerTransport, state.isScanning]);

    return {
        ...state,
        restartScan: () => setState(STARTED_SCAN),
        stopScan: () => setState((current) => ({ ...current, isScanning: false }))
    };
}
