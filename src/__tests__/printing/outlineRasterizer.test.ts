import { createBitmap } from '../../printing/bitmap';
import { fillOutline } from '../../printing/label/outlineRasterizer';
import { toDotRows } from './labelImages';

/** Rasterizes rectangles given as [left, top, right, bottom]. Swapping left and right reverses the winding. */
function rasterizeContours(...rectangles) {
    const drawContours = (context) =>
        rectangles.forEach(([left, top, right, bottom]) => {
            context.moveTo(left, top);
            context.lineTo(right, top);
            context.lineTo(right, bottom);
            context.lineTo(left, bottom);
            context.closePath();
        });
    const bitmap = createBitmap(8, 3);
    fillOutline(bitmap, { toFunction: () => drawContours });
    return toDotRows(bitmap);
}

describe('fillOutline', () => {
    it('sets the dots whose centres are inside the outline', () => {
        expect(rasterizeContours([0.6, 0.4, 3.6, 2.4])).toEqual([' ###    ', ' ###    ', '        ']);
    });

    it('leaves a reversed contour open', () => {
        expect(rasterizeContours([0, 0, 4, 3], [3, 1, 1, 2])).toEqual(['####    ', '#  #    ', '####    ']);
    });

    it('fills the overlap of two contours', () => {
        expect(rasterizeContours([0, 0, 4, 1], [2, 0, 6, 1])[0]).toBe('######  ');
    });

    it('clips to the bitmap', () => {
        expect(rasterizeContours([-9, -9, 20, 20])).toEqual(['########', '########', '########']);
    });
});
