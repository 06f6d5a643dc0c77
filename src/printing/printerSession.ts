import { PrinterError, type PrinterTransport } from '../platform/printerTransport';
import { encodeResynchronization, encodeTearOffFeed } from './escPos';
import { raceTimeout } from './timers';

const PROBE_TIMEOUT_MS = 1_500;
const CONFIRMATION_TIMEOUT_MS = 5_000;
const XON = 0x11;
const XOFF = 0x13;

interface StatusQuery {
    command: Uint8Array;
    /** Checks the fixed bits that distinguish this query's reply from other notifications. */
    isReply(byte: number): boolean;
    paperOutMask: number;
}

/** `GS r 1` is answered after all earlier data has been printed, and not at all at paper end. */
const ORDERED_STATUS_QUERY: StatusQuery = {
    command: Uint8Array.of(0x1d, 0x72, 0x01),
    isReply: (byte) => (byte & 0x90) === 0x00,
    paperOutMask: 0x0c
};

/** `DLE EOT 4` is answered at once, at paper end too. */
const REAL_TIME_STATUS_QUERY: StatusQuery = {
    command: Uint8Array.of(0x10, 0x04, 0x04),
    isReply: (byte) => (byte & 0x93) === 0x12,
    paperOutMask: 0x60
};

/** One connection to an ESC/POS printer. Operations reject with a `PrinterError`. */
export interface PrinterSession {
    /** Ends any interrupted raster, resets the printer, and determines whether it reports status. */
    synchronize(): Promise<{ reportsStatus: boolean }>;
    /** Resolves when the printer confirms the label or, if it reports no status, when the label has been sent. */
    printLabel(labelBytes: Uint8Array): Promise<void>;
    feedToTearBar(): Promise<void>;
    close(): void;
}

export async function openPrinterSession(
    transport: PrinterTransport,
    deviceId: string,
    onDisconnect: () => void
): Promise<PrinterSession> {
    let isConnected = true;
    let reportsStatus = false;
    let pendingQuery: { query: StatusQuery; resolve(reply: number | null): void } | null = null;

    const connection = await transport.connect(deviceId, {
        onData(bytes) {
            // A reply is one byte. Longer notifications, such as automatic status, are unsolicited.
            const [byte, ...otherBytes] = bytes.filter((value) => value !== XON && value !== XOFF);
            if (byte !== undefined && otherBytes.length === 0 && pendingQuery?.query.isReply(byte)) {
                pendingQuery.resolve(byte);
            }
        },
        onDisconnect() {
            isConnected = false;
            pendingQuery?.resolve(null);
            onDisconnect();
        }
    });

    /** Returns whether the printer replied within `timeoutMs`. Throws if the reply reports paper end. */
    async function sendQuery(query: StatusQuery, timeoutMs: number): Promise<boolean> {
        const pendingReply = new Promise<number | null>((resolve) => {
            pendingQuery = { query, resolve };
        });
        await connection.write(query.command);
        const reply = await raceTimeout(pendingReply, timeoutMs);
        if (reply === null && !isConnected) {
            throw new PrinterError('disconnected');
        }
        if (reply !== null && (reply & query.paperOutMask) !== 0) {
            throw new PrinterError('paper_out');
        }
        return reply !== null;
    }

    async function waitForConfirmation(timeoutMs: number): Promise<boolean> {
        const isConfirmed = await sendQuery(ORDERED_STATUS_QUERY, timeoutMs);
        if (!isConfirmed) {
            await sendQuery(REAL_TIME_STATUS_QUERY, PROBE_TIMEOUT_MS);
        }
        return isConfirmed;
    }

    async function writeConfirmed(bytes: Uint8Array): Promise<void> {
        await connection.write(bytes);
        if (reportsStatus && !(await waitForConfirmation(CONFIRMATION_TIMEOUT_MS))) {
            throw new PrinterError('no_response');
        }
    }

    return {
        async synchronize() {
            await writeConfirmed(encodeResynchronization());
            reportsStatus ||= await waitForConfirmation(PROBE_TIMEOUT_MS);
            return { reportsStatus };
        },
        printLabel: writeConfirmed,
        feedToTearBar: () => connection.write(encodeTearOffFeed()),
        close: () => connection.close()
    };
}
