export const DOTS_PER_BYTE = 8;

/** A monochrome image as ESC/POS stores it: in each row the most significant bit is leftmost, and 1 is black. */
export interface Bitmap {
    /** In dots; a multiple of 8. */
    width: number;
    rows: Uint8Array[];
}

export function createBitmap(width: number, height: number): Bitmap {
    return { width, rows: Array.from({ length: height }, () => new Uint8Array(width / DOTS_PER_BYTE)) };
}

export function cloneBitmap({ width, rows }: Bitmap): Bitmap {
    return { width, rows: rows.map((row) => row.slice()) };
}

export function isDotSet(row: Uint8Array, x: number): boolean {
    return ((row[x >> 3] ?? 0) & (0x80 >> (x & 7))) !== 0;
}

/** Sets `dotCount` dots from `left`, ignoring any that lie outside `row`. */
export function setDots(row: Uint8Array, left: number, dotCount: number): void {
    for (let x = left; x < left + dotCount; x++) {
        row[x >> 3] = (row[x >> 3] ?? 0) | (0x80 >> (x & 7));
    }
}

export function isRowBlank(row: Uint8Array): boolean {
    return row.every((byte) => byte === 0);
}

export function areRowsEqual(first: Uint8Array, second: Uint8Array | undefined): boolean {
    return first.every((byte, index) => byte === second?.[index]);
}

/** Returns SVG path data that covers exactly the black dots. Equal adjacent rows share their rectangles. */
export function toSvgPath({ width, rows }: Bitmap): string {
    const subpaths: string[] = [];
    let top = 0;
    rows.forEach((row, y) => {
        if (areRowsEqual(row, rows[y + 1])) {
            return;
        }
        for (let x = 0; x < width; x++) {
            const left = x;
            while (isDotSet(row, x)) {
                x++;
            }
            if (x > left) {
                subpaths.push(`M${left} ${top}H${x}V${y + 1}H${left}Z`);
            }
        }
        top = y + 1;
    });
    return subpaths.join('');
}
