import { loadNodeLabelFont } from '../../../dev/printer/nodeLabelFont';

const FONT_SIZE = 24;
const RuntimeTextDecoder = TextDecoder;

async function createShaper() {
    const { createTextShaper } = jest.requireActual('../../printing/label/textShaper');
    return createTextShaper(await loadNodeLabelFont());
}

function getOutlineWidths(shaper, text) {
    return shaper.createOutlines(text, FONT_SIZE, 0, 0).map((outline) => outline.bbox.width.toFixed(3));
}

describe('createTextShaper', () => {
    it("reads the font although Expo's TextDecoder rejects the ascii label", async () => {
        expect(() => new RuntimeTextDecoder('ascii')).toThrow();

        expect((await createShaper()).hasGlyphs('Brake ब्रेक')).toBe(true);
    });

    it('forms one glyph from the three characters of a conjunct', async () => {
        expect(getOutlineWidths(await createShaper(), 'क्ष')).toHaveLength(1);
    });

    it('moves the short i sign before its consonant', async () => {
        const shaper = await createShaper();

        expect(getOutlineWidths(shaper, 'कि').slice(1)).toEqual(getOutlineWidths(shaper, 'क'));
    });

    it('shapes Devanagari that follows Latin as it does alone', async () => {
        const shaper = await createShaper();

        expect(getOutlineWidths(shaper, 'Aक्षि').slice(1)).toEqual(getOutlineWidths(shaper, 'क्षि'));
    });
});
