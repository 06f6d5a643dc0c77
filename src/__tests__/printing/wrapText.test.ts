import { wrapToTwoLines } from '../../printing/label/wrapText';

const fitsTenCharacters = (line) => line.length <= 10;

describe('wrapToTwoLines', () => {
    it.each([
        ['keeps text that fits on one line', 'Oil filter', ['Oil filter']],
        ['breaks at the last space that fits', 'Oil filter kit', ['Oil filter', 'kit']],
        ['breaks inside a word that is wider than a line', 'Turbocharger', ['Turbocharg', 'er']],
        ['truncates the second line', 'Oil filter kit with gasket', ['Oil filter', 'kit with…']],
        ['keeps a Devanagari conjunct whole', 'कखगघचछस्प्रिंग', ['कखगघचछ', 'स्प्रिंग']]
    ])('%s', (_description, text, expected) => {
        expect(wrapToTwoLines(text, fitsTenCharacters)).toEqual(expected);
    });
});
