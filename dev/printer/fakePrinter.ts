import {
    PrinterError,
    type DiscoveredDevice,
    type PrinterConnection,
    type PrinterConnectionListener,
    type PrinterErrorCode,
    type PrinterTransport
} from '../../src/platform/printerTransport';
import { isDotSet, type Bitmap } from '../../src/printing/bitmap';
import { PRINT_WIDTH_DOTS, type PaperWidthMm } from '../../src/printing/paper';
import { sleep } from '../../src/printing/timers';
import { createEscPosDecoder } from './escPosDecoder';

export const FAKE_PRINTER: DiscoveredDevice = { id: 'fake-printer', name: 'MPT-II', isLikelyPrinter: true };
export const FAKE_WATCH: DiscoveredDevice = { id: 'fake-watch', name: 'Fit Band 4', isLikelyPrinter: false };

const CHUNK_BYTE_COUNT = 500;
const CUT_LINE_ROW_COUNT = 2;
const STATUS_PAPER_PRESENT = 0x00;
const REAL_TIME_STATUS_PAPER_PRESENT = 0x12;
const REAL_TIME_STATUS_PAPER_OUT = 0x72;

export interface FakePrinterSettings {
    isPoweredOn: boolean;
    hasPaper: boolean;
    reportsStatus: boolean;
    paperWidthMm: PaperWidthMm;
    /** A condition of the phone, such as `bluetooth_off`, that fails every scan and connection. */
    phoneErrorCode: PrinterErrorCode | null;
    /** Null transfers without delay. */
    bytesPerSecond: number | null;
}

interface FakePrinterState extends FakePrinterSettings {
    /** The number of scans and connection attempts. */
    requestCount: number;
    /** The printed paper, split after each cut line. */
    labels: Bitmap[];
}

const DEFAULT_SETTINGS: FakePrinterSettings = {
    isPoweredOn: true,
    hasPaper: true,
    reportsStatus: true,
    paperWidthMm: 58,
    phoneErrorCode: null,
    bytesPerSecond: null
};

export type FakePrinter = ReturnType<typeof createFakePrinter>;

/** A printer that decodes the ESC/POS bytes it receives. Its decoder state survives a disconnect. */
export function createFakePrinter(initialSettings: Partial<FakePrinterSettings> = {}) {
    let state: FakePrinterState = { ...DEFAULT_SETTINGS, ...initialSettings, requestCount: 0, labels: [] };
    let connectedListener: PrinterConnectionListener | null = null;
    let scheduledChange: { labelCount: number; settings: Partial<FakePrinterSettings> } | null = null;
    let disconnectOffset: number | null = null;
    let writeHold: { labelCount: number; releaseWrite?: () => void } | null = null;
    let uncutRows: Uint8Array[] = [];
    const receivedBytes: number[] = [];
    const subscribers = new Set<() => void>();

    const decodeByte = createEscPosDecoder({
        getPrintWidthDots: () => PRINT_WIDTH_DOTS[state.paperWidthMm],
        onRow: printRow,
        onStatusQuery: () => state.hasPaper && sendStatus(STATUS_PAPER_PRESENT),
        onRealTimeStatusQuery: () =>
            sendStatus(state.hasPaper ? REAL_TIME_STATUS_PAPER_PRESENT : REAL_TIME_STATUS_PAPER_OUT)
    });

    function updateState(changes: Partial<FakePrinterState>) {
        state = { ...state, ...changes };
        if (!state.isPoweredOn || state.phoneErrorCode !== null) {
            disconnect();
        }
        subscribers.forEach((subscriber) => subscriber());
    }

    function disconnect() {
        const listener = connectedListener;
        connectedListener = null;
        listener?.onDisconnect();
    }

    function sendStatus(status: number) {
        if (state.reportsStatus) {
            connectedListener?.onData(Uint8Array.of(status));
        }
    }

    function printRow(row: Uint8Array) {
        if (scheduledChange?.labelCount === state.labels.length) {
            updateState(scheduledChange.settings);
            scheduledChange = null;
        }
        if (!state.isPoweredOn || !state.hasPaper) {
            return;
        }
        uncutRows.push(row);
        // Only the cut line, which ends a label, reaches the left edge.
        if (uncutRows.slice(-CUT_LINE_ROW_COUNT).every((uncutRow) => isDotSet(uncutRow, 0))) {
            updateState({
                labels: [...state.labels, { width: PRINT_WIDTH_DOTS[state.paperWidthMm], rows: uncutRows }]
            });
            uncutRows = [];
        }
    }

    function receiveByte(byte: number) {
        receivedBytes.push(byte);
        // Disconnect before decoding, so that the reply to a query that ends at this offset is lost.
        if (receivedBytes.length === disconnectOffset) {
            disconnect();
        }
        decodeByte(byte);
    }

    function createConnection(listener: PrinterConnectionListener): PrinterConnection {
        connectedListener = listener;
        return {
            async write(bytes) {
                await waitWhileHeld();
                for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
                    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
                    await waitForTransfer(chunk.length);
                    chunk.forEach((byte) => {
                        if (connectedListener !== listener) {
                            throw new PrinterError('disconnected');
                        }
                        receiveByte(byte);
                    });
                }
            },
            close: () => connectedListener === listener && disconnect()
        };
    }

    async function waitWhileHeld() {
        const hold = writeHold;
        if (hold?.labelCount === state.labels.length) {
            await new Promise<void>((resolve) => (hold.releaseWrite = resolve));
        }
    }

    async function waitForTransfer(byteCount: number) {
        if (state.bytesPerSecond !== null) {
            await sleep((byteCount / state.bytesPerSecond) * 1000);
        }
    }

    async function beginRequest() {
        await waitForTransfer(CHUNK_BYTE_COUNT);
        updateState({ requestCount: state.requestCount + 1 });
        if (state.phoneErrorCode !== null) {
            throw new PrinterError(state.phoneErrorCode);
        }
    }

    const transport: PrinterTransport = {
        async scan(onDiscover) {
            await beginRequest();
            if (state.isPoweredOn && connectedListener === null) {
                onDiscover(FAKE_WATCH);
                onDiscover(FAKE_PRINTER);
            }
        },
        async connect(deviceId, listener) {
            await beginRequest();
            if (deviceId !== FAKE_PRINTER.id) {
                throw new PrinterError('unsupported_printer');
            }
            if (!state.isPoweredOn) {
                throw new PrinterError('connection_failed');
            }
            return createConnection(listener);
        }
    };

    return {
        transport,
        getState: () => state,
        getReceivedBytes: () => Uint8Array.from(receivedBytes),
        isConnected: () => connectedListener !== null,
        configure: (settings: Partial<FakePrinterSettings>) => updateState(settings),
        /** Applies `settings` when the paper next moves after `labelCount` labels in total. */
        configureAfterLabels: (labelCount: number, settings: Partial<FakePrinterSettings>) => {
            scheduledChange = { labelCount, settings };
        },
        /** Blocks the write that follows label `labelCount`, which is its status query, until `releaseWrites`. */
        holdWritesAfterLabels: (labelCount: number) => {
            writeHold = { labelCount };
        },
        releaseWrites: () => {
            writeHold?.releaseWrite?.();
            writeHold = null;
        },
        /** Drops the connection after `byteCount` further bytes. */
        disconnectAfterBytes: (byteCount: number) => {
            disconnectOffset = receivedBytes.length + byteCount;
        },
        subscribe: (subscriber: () => void) => {
            subscribers.add(subscriber);
            return () => void subscribers.delete(subscriber);
        }
    };
}
