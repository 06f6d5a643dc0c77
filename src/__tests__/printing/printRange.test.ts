import fc from 'fast-check';

import { createFakePrinter, FAKE_PRINTER } from '../../../dev/printer/fakePrinter';
import { createSampleLabel } from '../../../dev/printer/sampleLabels';
import { areRowsEqual } from '../../printing/bitmap';
import { encodeBitmap } from '../../printing/escPos';
import { openPrinterSession } from '../../printing/printerSession';
import { printRange } from '../../printing/printRange';
import { createTestRenderer } from './createTestRenderer';

const PAGE_SIZE = 3;

function createIndexes(count) {
    return Array.from({ length: count }, (_value, index) => index + 1);
}

function createPageFetcher(unclaimedIndexes) {
    return async (fromLabelIndex) =>
        unclaimedIndexes
            .filter((labelIndex) => labelIndex >= fromLabelIndex)
            .slice(0, PAGE_SIZE)
            .map(createSampleLabel);
}

/** Returns `printRange` options that record each fetch, print and save in `events`. */
function createRecordingJob(unclaimedIndexes, firstLabelIndex, lastLabelIndex) {
    const events = [];
    const controller = new AbortController();
    const options = {
        session: {
            printLabel: async (labelIndex) => void events.push(`print ${labelIndex}`),
            feedToTearBar: async () => {}
        },
        range: { firstLabelIndex, lastLabelIndex },
        fetchLabels(fromLabelIndex) {
            events.push(`fetch ${fromLabelIndex}`);
            return createPageFetcher(unclaimedIndexes)(fromLabelIndex);
        },
        encodeLabel: (label) => label.labelIndex,
        onLabelStart: () => {},
        saveProgress: async (labelIndex) => void events.push(`save ${labelIndex}`),
        signal: controller.signal
    };
    return { options, events, controller };
}

describe('printRange', () => {
    it('saves each label before the next, and fetches a page only when the previous one is printed', async () => {
        const { options, events } = createRecordingJob(createIndexes(5000), 2, 5);

        await printRange(options);

        expect(events.join(', ')).toBe(
            'fetch 2, print 2, save 2, print 3, save 3, print 4, save 4, fetch 5, print 5, save 5'
        );
    });

    it('counts claimed and voided codes without printing them', async () => {
        const { options, events } = createRecordingJob([3], 1, 5);

        await printRange(options);

        expect(events).toEqual(['fetch 1', 'save 2', 'print 3', 'save 3', 'fetch 4', 'save 5']);
    });

    it('does not pass the end of the range while skipping', async () => {
        const { options, events } = createRecordingJob([9], 1, 5);

        await printRange(options);

        expect(events).toEqual(['fetch 1', 'save 5']);
    });

    it('finishes and saves the label in progress when aborted', async () => {
        const { options, events, controller } = createRecordingJob([1, 2], 1, 2);

        await printRange({ ...options, onLabelStart: () => controller.abort() });

        expect(events).toEqual(['fetch 1', 'print 1', 'save 1']);
    });

    it('prints no further label when progress cannot be saved', async () => {
        const { options, events } = createRecordingJob([1, 2], 1, 2);
        const saveProgress = () => Promise.reject(new Error('storage is full'));

        await expect(printRange({ ...options, saveProgress })).rejects.toThrow('storage is full');

        expect(events).toEqual(['fetch 1', 'print 1']);
    });
});

describe.each(['standard', 'fast'])('a %s job on a status-reporting printer', (mode) => {
    const labelIndexes = createIndexes(4);

    /** Prints the batch, resuming after each disconnect. Returns the paper and the labels that were interrupted. */
    async function printWithDisconnects(bitmaps, disconnectOffsets) {
        const printer = createFakePrinter();
        const interruptedIndexes = [];
        let printedCount = 0;
        for (const offset of [...disconnectOffsets, Infinity]) {
            printer.disconnectAfterBytes(offset);
            try {
                const session = await openPrinterSession(printer.transport, FAKE_PRINTER.id, () => {});
                await session.synchronize();
                await printRange({
                    session,
                    range: { firstLabelIndex: printedCount + 1, lastLabelIndex: labelIndexes.length },
                    fetchLabels: createPageFetcher(labelIndexes),
                    encodeLabel: ({ labelIndex }) => encodeBitmap(bitmaps[labelIndex - 1], mode),
                    onLabelStart: () => {},
                    saveProgress: async (labelIndex) => void (printedCount = labelIndex),
                    signal: new AbortController().signal
                });
            } catch (error) {
                expect(error.code).toBe('disconnected');
                interruptedIndexes.push(printedCount + 1);
            }
        }
        return { paper: printer.getState().labels, interruptedIndexes };
    }

    /** Returns the index of the label that ends `printout` dot for dot, or 0 for a damaged one. */
    function identifyLabel(bitmaps, printout) {
        const endsPrintout = ({ rows }) => rows.every((row, y) => areRowsEqual(row, printout.rows.at(y - rows.length)));
        return bitmaps.findIndex(endsPrintout) + 1;
    }

    it('misses no label and repeats only an interrupted one, wherever the printer disconnects', async () => {
        const bitmaps = labelIndexes.map(createSampleLabel).map(await createTestRenderer());
        const synchronizationByteCount = 1741;
        const firstLabelEnd = synchronizationByteCount + encodeBitmap(bitmaps[0], mode).length;
        // A label can repeat only after a disconnect in its last bytes, which uniform offsets rarely hit.
        const disconnectOffset = fc.oneof(
            fc.noBias(fc.integer({ min: 1, max: 3 * firstLabelEnd })),
            fc.integer({ min: firstLabelEnd - 8, max: firstLabelEnd + 8 })
        );

        const property = fc.asyncProperty(
            fc.array(disconnectOffset, { minLength: 1, maxLength: 3 }),
            async (offsets) => {
                const { paper, interruptedIndexes } = await printWithDisconnects(bitmaps, offsets);

                const intactIndexes = paper.map((printout) => identifyLabel(bitmaps, printout)).filter(Boolean);
                const repeatedIndexes = intactIndexes.filter(
                    (labelIndex, index) => intactIndexes.indexOf(labelIndex) < index
                );
                expect([...new Set(intactIndexes)]).toEqual(labelIndexes);
                expect(interruptedIndexes).toEqual(expect.arrayContaining(repeatedIndexes));
            }
        );

        await fc.assert(property, { seed: 58, numRuns: 60 });
    });
});
