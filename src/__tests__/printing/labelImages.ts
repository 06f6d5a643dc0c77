import jsQR from 'jsqr';
import npos from 'npos';

import { isDotSet, type Bitmap } from '../../printing/bitmap';

/** One string per row, with `#` for a black dot and a space for a white one. */
type DotRows = string[];

function createDotRows(width: number, height: number, isBlack: (x: number, y: number) => boolean): DotRows {
    return Array.from({ length: height }, (_row, y) =>
        Array.from({ length: width }, (_dot, x) => (isBlack(x, y) ? '#' : ' ')).join('')
    );
}

export function toDotRows({ width, rows }: Bitmap): DotRows {
    return createDotRows(width, rows.length, (x, y) => isDotSet(rows[y], x));
}

/** Rebuilds the printed paper with npos, which shares no code with the app's encoder or the fake printer. */
export function parsePrintedPaper(bytes: Uint8Array, printWidth: number): DotRows {
    const { raw, tree } = npos.parser().analyze(Buffer.from(bytes));
    return tree
        .filter((node) => node.fn === 'v0')
        .flatMap((node) => {
            const band = npos.codecs.raster.decode(raw, [node]);
            return createDotRows(printWidth, band.height, (x, y) => x < band.width && band.getPixel(x, y) === 0);
        });
}

/** Returns the distinct commands in `bytes` as npos names them. Bytes outside a command appear as `STX`. */
export function listCommands(bytes: Uint8Array): string[] {
    const { tree } = npos.parser().analyze(Buffer.from(bytes));
    return [...new Set<string>(tree.map((node) => `${node.ascii} ${node.fn}`.trim()))];
}

export function decodeQrCode(dotRows: DotRows) {
    const pixels = new Uint8ClampedArray(dotRows.length * dotRows[0].length * 4);
    [...dotRows.join('')].forEach((dot, index) => pixels.fill(dot === '#' ? 0 : 255, index * 4, index * 4 + 4));
    return jsQR(pixels, dotRows[0].length, dotRows.length);
}
