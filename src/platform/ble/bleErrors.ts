import { BleError, BleErrorCode } from 'react-native-ble-plx';

import { PrinterError, type PrinterErrorCode } from '../printerTransport';

const PRINTER_ERROR_CODES: Partial<Record<BleErrorCode, PrinterErrorCode>> = {
    [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unsupported',
    [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
    [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
    [BleErrorCode.LocationServicesDisabled]: 'location_off'
};

/** Keeps a cause that the user can fix on the phone, and reports any other as `defaultCode`. */
export function toPrinterError(error: unknown, defaultCode: PrinterErrorCode): PrinterError {
    if (error instanceof PrinterError) {
        return error;
    }
    const code = error instanceof BleError ? PRINTER_ERROR_CODES[error.errorCode] : undefined;
    return new PrinterError(code ?? defaultCode, { cause: error });
}
