import { createSampleLabel } from '../../../dev/printer/sampleLabels';
import { TEST_LABEL } from '../../printing/labelContent';
import { createTestRenderer } from './createTestRenderer';
import { decodeQrCode, toDotRows } from './labelImages';

const LABEL = createSampleLabel(7);
const ONE_LINE_HEIGHT = 416;
const TWO_LINE_HEIGHT = 448;

async function renderDotRows(name, paperWidthMm = 58, label = LABEL) {
    const renderLabel = await createTestRenderer(name, paperWidthMm);
    return toDotRows(renderLabel(label));
}

describe('createLabelRenderer', () => {
    it.each([
        [58, 384],
        [80, 576]
    ])('centres a 232-dot version 3 QR code on %i mm paper', async (paperWidthMm, printWidth) => {
        const { data, version, location } = decodeQrCode(await renderDotRows('Oil filter', paperWidthMm));

        expect({ data, version }).toEqual({ data: LABEL.qrPayload, version: 3 });
        expect(location.topLeftCorner.x).toBeCloseTo((printWidth - 232) / 2, 0);
        expect(location.topRightCorner.x).toBeCloseTo((printWidth + 232) / 2, 0);
    });

    it('keeps four blank modules between the QR code and the tallest Devanagari marks', async () => {
        const dotRows = await renderDotRows('र्कीं र्कैं ऑइल');
        const qrBottom = Math.round(decodeQrCode(dotRows).location.bottomLeftCorner.y);

        expect(dotRows.slice(qrBottom, qrBottom + 32).join('')).not.toContain('#');
    });

    it.each([
        ['Front brake pad set', ONE_LINE_HEIGHT],
        ['क्लच प्लेट 200 mm', ONE_LINE_HEIGHT],
        ['Clutch plate and pressure plate assembly', TWO_LINE_HEIGHT],
        ['क्लच प्लेट '.repeat(12), TWO_LINE_HEIGHT]
    ])('sets "%s" on a label of %i rows', async (name, expectedHeight) => {
        expect(await renderDotRows(name)).toHaveLength(expectedHeight);
    });

    it.each(['பிரேக் பேட்', 'Brake pad 🔧'])('prints the SKU in place of the unsupported name "%s"', async (name) => {
        expect(await renderDotRows(name)).toEqual(await renderDotRows('BP-2041'));
    });

    it('sets line breaks and control characters as one space', async () => {
        expect(await renderDotRows(' Oil\r\n\u001b filter\t')).toEqual(await renderDotRows('Oil filter'));
    });

    it.each([{ shortCode: 'AAAA-AAAA' }, { labelIndex: 8 }])('draws a different label for %o', async (change) => {
        const changedLabel = await renderDotRows('Oil filter', 58, { ...LABEL, ...change });

        expect(changedLabel).not.toEqual(await renderDotRows('Oil filter'));
    });

    it('leaves nothing of one label on the next', async () => {
        const renderLabel = await createTestRenderer('Oil filter');
        renderLabel(createSampleLabel(1));

        expect(toDotRows(renderLabel(LABEL))).toEqual(await renderDotRows('Oil filter'));
    });

    it('encodes no Pinion code on the test label', async () => {
        expect(decodeQrCode(await renderDotRows('Oil filter', 58, TEST_LABEL)).data).toBe('PINION TEST LABEL');
    });
});
