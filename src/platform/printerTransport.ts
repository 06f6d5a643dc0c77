export type PrinterErrorCode =
    | 'bluetooth_off'
    | 'bluetooth_unsupported'
    | 'permission_denied'
    | 'location_off'
    | 'scan_failed'
    | 'unsupported_printer'
    | 'connection_failed'
    | 'disconnected'
    | 'no_response'
    | 'paper_out';

export class PrinterError extends Error {
    readonly code: PrinterErrorCode;

    constructor(code: PrinterErrorCode, options?: ErrorOptions) {
        super(`printer operation failed with code ${code}`, options);
        this.name = 'PrinterError';
        this.code = code;
    }
}

export interface DiscoveredDevice {
    id: string;
    name: string;
    isLikelyPrinter: boolean;
}

export interface PrinterConnectionListener {
    /** Receives one notification from the printer. */
    onData(bytes: Uint8Array): void;
    /** Called once when the connection ends, for any reason. */
    onDisconnect(): void;
}

export interface PrinterConnection {
    /**
     * Resolves when `bytes` have been transmitted, which does not prove that they were printed.
     * Calls must not overlap. A failed write closes the connection.
     */
    write(bytes: Uint8Array): Promise<void>;
    close(): void;
}

/** A byte stream to a printer. Every operation rejects with a `PrinterError`. */
export interface PrinterTransport {
    /** Reports nearby devices, possibly repeatedly, until the scan period ends or `signal` aborts. */
    scan(onDiscover: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void>;
    connect(deviceId: string, listener: PrinterConnectionListener): Promise<PrinterConnection>;
}
