import { createEscPosDecoder } from '../../../dev/printer/escPosDecoder';
import { countFullWidthBytes, createSampleLabel } from '../../../dev/printer/sampleLabels';
import { encodeBitmap, encodeResynchronization } from '../../printing/escPos';
import { createTestRenderer } from './createTestRenderer';
import { listCommands, parsePrintedPaper, toDotRows } from './labelImages';

const LABEL = createSampleLabel(1);
const WIDEST_LABEL = { ...LABEL, shortCode: 'JWWW-WWWQ', labelIndex: 4888 };
const LARGEST_ONE_LINE_NAME = 'ट्रूर्कैं ब्रेक पैड सेट, हैवी ड्यूटी ट्रैक्टर, र्टूं';

function decodeRows(printWidth, ...streams) {
    const rows = [];
    const decodeByte = createEscPosDecoder({ getPrintWidthDots: () => printWidth, onRow: (row) => rows.push(row) });
    streams.forEach((stream) => stream.forEach(decodeByte));
    return rows;
}

describe('encodeBitmap', () => {
    it.each([58, 80])('gives an independent parser the exact dots of a standard %i mm label', async (paperWidthMm) => {
        const bitmap = (await createTestRenderer('Bosch क्लच प्लेट', paperWidthMm))(LABEL);

        expect(parsePrintedPaper(encodeBitmap(bitmap, 'standard'), bitmap.width)).toEqual(toDotRows(bitmap));
    });

    it.each([58, 80])('prints the exact dots of a fast %i mm label', async (paperWidthMm) => {
        const bitmap = (await createTestRenderer('Bosch क्लच प्लेट', paperWidthMm))(LABEL);

        const rows = decodeRows(bitmap.width, encodeBitmap(bitmap, 'fast'));

        expect(toDotRows({ ...bitmap, rows })).toEqual(toDotRows(bitmap));
    });

    it.each([
        ['standard', ['GS v0']],
        ['fast', ['ESC a', 'GS v0']]
    ])('sends a name that contains printer commands only as pixels in %s mode', async (mode, expectedCommands) => {
        const bitmap = (await createTestRenderer('Pad \u001b@\u001dV0 \u001bp0'))(LABEL);

        expect(listCommands(encodeBitmap(bitmap, mode))).toEqual(expectedCommands);
    });

    describe.each([
        ['standard', 0.62],
        ['fast', 0.2]
    ])('in %s mode', (mode, maxRatio) => {
        it.each([
            ['a typical', 'Front brake pad set', LABEL],
            ['the largest', LARGEST_ONE_LINE_NAME, WIDEST_LABEL]
        ])(`sends at most ${maxRatio} of the full-width bytes for %s one-line label`, async (_size, name, label) => {
            const bitmap = (await createTestRenderer(name))(label);

            expect(bitmap.rows).toHaveLength(416);
            expect(encodeBitmap(bitmap, mode).length / countFullWidthBytes(bitmap)).toBeLessThanOrEqual(maxRatio);
        });
    });
});

describe('encodeResynchronization', () => {
    it('lets the next raster print intact wherever the largest band was truncated', () => {
        const blackRows = Array.from({ length: 24 }, () => new Uint8Array(72).fill(0xff));
        const largestBand = encodeBitmap({ width: 576, rows: blackRows }, 'standard');
        const nextRaster = encodeBitmap({ width: 8, rows: [Uint8Array.of(0xa5)] }, 'standard');

        const corruptingOffsets = [...largestBand.keys()].filter((offset) => {
            const rows = decodeRows(8, largestBand.subarray(0, offset), encodeResynchronization(), nextRaster);
            return rows.at(-1)?.[0] !== 0xa5;
        });

        expect(corruptingOffsets).toEqual([]);
    });
});
