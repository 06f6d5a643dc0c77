import { fullUUID, type Characteristic } from 'react-native-ble-plx';

import { PrinterError } from '../printerTransport';

interface PrinterProfile {
    serviceUuid: string;
    writeUuid: string;
    notifyUuid?: string;
}

export interface PrinterCharacteristics {
    writeCharacteristic: Characteristic;
    notifyCharacteristic: Characteristic | undefined;
}

/** GATT profiles of ESC/POS printers, in order of preference. */
const PRINTER_PROFILES: PrinterProfile[] = [
    { serviceUuid: fullUUID('18f0'), writeUuid: fullUUID('2af1'), notifyUuid: fullUUID('2af0') },
    {
        serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
        writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
        notifyUuid: '49535343-1e4d-4bd9-ba61-23c647249616'
    },
    { serviceUuid: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', writeUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f' },
    { serviceUuid: fullUUID('ff00'), writeUuid: fullUUID('ff02'), notifyUuid: fullUUID('ff01') }
];
const NON_ESC_POS_SERVICE_UUID = fullUUID('ae30');
/** Generic Access, Generic Attribute and Device Information. */
const GENERIC_SERVICE_UUIDS = ['1800', '1801', '180a'].map(fullUUID);
const PRINTER_NAME_PATTERN = /print|thermal|\b(pos|mpt|mtp|rpp|pt|tm|xp|zj)(\b|[\d_])/i;

/** Many printers advertise no service, so the name counts as well. */
export function isLikelyPrinter(name: string, advertisedServiceUuids: string[]): boolean {
    const serviceUuids = advertisedServiceUuids.map(fullUUID);
    return (
        PRINTER_NAME_PATTERN.test(name) ||
        PRINTER_PROFILES.some((profile) => serviceUuids.includes(profile.serviceUuid))
    );
}

/** Selects the characteristics of a known profile, or else the first writable one of a vendor service. */
export function selectPrinterCharacteristics(characteristics: Characteristic[]): PrinterCharacteristics {
    const writableCharacteristics = characteristics.filter(
        ({ isWritableWithResponse, isWritableWithoutResponse, serviceUUID }) =>
            (isWritableWithResponse || isWritableWithoutResponse) && !GENERIC_SERVICE_UUIDS.includes(serviceUUID)
    );

    function pairWithNotify(writeCharacteristic: Characteristic, notifyUuid?: string): PrinterCharacteristics {
        const candidates = characteristics.filter(
            ({ isNotifiable, isIndicatable, serviceUUID }) =>
                (isNotifiable || isIndicatable) && serviceUUID === writeCharacteristic.serviceUUID
        );
        const notifyCharacteristic = candidates.find(({ uuid }) => uuid === notifyUuid) ?? candidates[0];
        return { writeCharacteristic, notifyCharacteristic };
    }

    for (const profile of PRINTER_PROFILES) {
        const match = writableCharacteristics.find(
            ({ serviceUUID, uuid }) => serviceUUID === profile.serviceUuid && uuid === profile.writeUuid
        );
        if (match) {
            return pairWithNotify(match, profile.notifyUuid);
        }
    }

    const [fallback] = writableCharacteristics;
    if (!fallback || characteristics.some(({ serviceUUID }) => serviceUUID === NON_ESC_POS_SERVICE_UUID)) {
        throw new PrinterError('unsupported_printer');
    }
    return pairWithNotify(fallback);
}
