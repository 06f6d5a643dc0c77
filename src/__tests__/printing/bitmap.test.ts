import { createSampleLabel } from '../../../dev/printer/sampleLabels';
import { createBitmap, setDots, toSvgPath } from '../../printing/bitmap';
import { createTestRenderer } from './createTestRenderer';
import { toDotRows } from './labelImages';

describe('toSvgPath', () => {
    it('covers exactly the black dots of a label', async () => {
        const expected = (await createTestRenderer())(createSampleLabel(1));

        const actual = createBitmap(expected.width, expected.rows.length);
        for (const match of toSvgPath(expected).matchAll(/M(\d+) (\d+)H(\d+)V(\d+)H\1Z/g)) {
            const [left, top, right, bottom] = match.slice(1).map(Number);
            actual.rows.slice(top, bottom).forEach((row) => setDots(row, left, right - left));
        }

        expect(toDotRows(actual)).toEqual(toDotRows(expected));
    });
});
