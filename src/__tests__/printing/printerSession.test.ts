import { createFakePrinter, FAKE_PRINTER } from '../../../dev/printer/fakePrinter';
import { encodeBitmap, encodeResynchronization } from '../../printing/escPos';
import { openPrinterSession } from '../../printing/printerSession';
import { settleWithTimers } from './settleWithTimers';

const LABEL_BYTES = encodeBitmap({ width: 8, rows: [Uint8Array.of(0xff)] }, 'standard');

async function openSession(settings = {}) {
    const printer = createFakePrinter(settings);
    const connect = jest.spyOn(printer.transport, 'connect');
    const session = await openPrinterSession(printer.transport, FAKE_PRINTER.id, jest.fn());
    const notify = (bytes) => connect.mock.calls[0][1].onData(Uint8Array.from(bytes));
    return { printer, session, notify };
}

/** Sends a label to a printer that answered the probe and has since fallen silent. */
async function sendUnconfirmedLabel() {
    const { printer, session, notify } = await openSession();
    await session.synchronize();
    printer.configure({ reportsStatus: false });
    const confirmation = session.printLabel(LABEL_BYTES);
    await jest.advanceTimersByTimeAsync(1);
    return { printer, notify, confirmation };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('synchronize', () => {
    it.each([true, false])('detects reportsStatus %s', async (reportsStatus) => {
        const { session } = await openSession({ reportsStatus });

        expect(await settleWithTimers(session.synchronize())).toEqual({ reportsStatus });
    });

    it('ends an interrupted raster before it sends the probe', async () => {
        const { printer, session } = await openSession();

        await session.synchronize();

        expect([...printer.getReceivedBytes()]).toEqual([...encodeResynchronization(), 0x1d, 0x72, 0x01]);
    });

    it('does not mistake an empty printer for one without status', async () => {
        const { session } = await openSession({ hasPaper: false });

        await expect(settleWithTimers(session.synchronize())).rejects.toMatchObject({ code: 'paper_out' });
    });
});

describe('printLabel', () => {
    it('sends no query to a printer without status', async () => {
        const { printer, session } = await openSession({ reportsStatus: false });
        await settleWithTimers(session.synchronize());

        await session.printLabel(LABEL_BYTES);

        expect(printer.getReceivedBytes().slice(-LABEL_BYTES.length)).toEqual(LABEL_BYTES);
    });

    it('reports paper_out when the roll ends', async () => {
        const { printer, session } = await openSession();
        await session.synchronize();
        printer.configure({ hasPaper: false });

        await expect(settleWithTimers(session.printLabel(LABEL_BYTES))).rejects.toMatchObject({ code: 'paper_out' });
    });

    it('reports paper_out when the confirmation has the paper-end bits', async () => {
        const { notify, confirmation } = await sendUnconfirmedLabel();

        notify([0x0c]);

        await expect(confirmation).rejects.toMatchObject({ code: 'paper_out' });
    });

    it.each([
        ['the paper-near-end bits', [0x03]],
        ['a flow control byte', [0x11, 0x00]]
    ])('accepts a confirmation with %s', async (_description, bytes) => {
        const { notify, confirmation } = await sendUnconfirmedLabel();

        notify(bytes);

        await expect(confirmation).resolves.toBeUndefined();
    });

    it.each([
        ['XOFF', [0x13]],
        ['automatic status', [0x10, 0x00, 0x00, 0x00]],
        ['a late real-time status', [0x12]],
        ['a vendor message', [0x4f, 0x4b]]
    ])('does not take %s for a confirmation', async (_description, bytes) => {
        const { notify, confirmation } = await sendUnconfirmedLabel();

        notify(bytes);

        await expect(settleWithTimers(confirmation)).rejects.toMatchObject({ code: 'no_response' });
    });

    it('reports a disconnect without waiting for the timeout', async () => {
        const { printer, confirmation } = await sendUnconfirmedLabel();

        printer.configure({ isPoweredOn: false });

        await expect(confirmation).rejects.toMatchObject({ code: 'disconnected' });
    });
});
