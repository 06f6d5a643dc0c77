import { areRowsEqual, createBitmap, DOTS_PER_BYTE, isDotSet, isRowBlank, setDots, type Bitmap } from './bitmap';
import { PRINT_WIDTH_DOTS } from './paper';

/** `fast` relies on centring and scaling commands, which some printers ignore or mishandle. */
export type PrintMode = 'standard' | 'fast';

/** Consecutive rows that are sent as one raster command. */
type Band = Uint8Array[];

const INITIALIZE = [0x1b, 0x40]; // ESC @
const ALIGN_LEFT = [0x1b, 0x61, 0x00]; // ESC a 0
const ALIGN_CENTER = [0x1b, 0x61, 0x01]; // ESC a 1
const PRINT_RASTER = [0x1d, 0x76, 0x30]; // GS v 0
const NORMAL_SCALE = 0;
const QUADRUPLE_SCALE = 3;

const RASTER_HEADER_BYTE_COUNT = 8;
const MAX_BAND_ROW_COUNT = 24;
const MAX_BAND_BYTE_COUNT = RASTER_HEADER_BYTE_COUNT + (MAX_BAND_ROW_COUNT * PRINT_WIDTH_DOTS[80]) / DOTS_PER_BYTE;
const TEAR_OFF_ROW_COUNT = 96;

/**
 * A printer reads whatever follows an interrupted raster as pixels. NUL bytes complete the largest possible band,
 * and are ignored outside one.
 */
export function encodeResynchronization(): Uint8Array {
    return concatBytes([new Uint8Array(MAX_BAND_BYTE_COUNT), INITIALIZE]);
}

/** Moves the last label past the tear bar. Blank rasters are used because the unit of `ESC J` varies by model. */
export function encodeTearOffFeed(): Uint8Array {
    return encodeBitmap(createBitmap(DOTS_PER_BYTE, TEAR_OFF_ROW_COUNT), 'standard');
}

export function encodeBitmap({ rows }: Bitmap, mode: PrintMode): Uint8Array {
    return concatBytes(
        mode === 'standard' ? encodeStandardRasters(rows) : [ALIGN_CENTER, ...encodeFastRasters(rows), ALIGN_LEFT]
    );
}

/** Keeps blank rows in bands of their own, where each costs one byte. */
function splitIntoBands(rows: Uint8Array[], maxRowCount = MAX_BAND_ROW_COUNT): Band[] {
    const bands: Band[] = [];
    let isBandBlank = false;
    for (const row of rows) {
        const band = bands.at(-1);
        if (band && band.length < maxRowCount && isRowBlank(row) === isBandBlank) {
            band.push(row);
        } else {
            bands.push([row]);
            isBandBlank = isRowBlank(row);
        }
    }
    return bands;
}

/** Returns the number of blank byte columns on each side of a band that has no blank row. */
function measureMargins(band: Band): { left: number; right: number } {
    return {
        left: Math.min(...band.map((row) => row.findIndex(Boolean))),
        right: Math.min(...band.map((row) => row.slice().reverse().findIndex(Boolean)))
    };
}

function cropBand(band: Band, leftByteCount: number, rightByteCount: number): Band {
    return band.map((row) => row.subarray(leftByteCount, row.length - rightByteCount));
}

function createBlankBand(rowCount: number): Band {
    return createBitmap(DOTS_PER_BYTE, rowCount).rows;
}

function cropRightSide(band: Band): Band {
    return band.every(isRowBlank) ? createBlankBand(band.length) : cropBand(band, 0, measureMargins(band).right);
}

/** Crops both sides equally, so that the printer's centring restores the band's position. */
function cropBothSides(band: Band): Band {
    if (band.every(isRowBlank)) {
        return createBlankBand(band.length);
    }
    const { left, right } = measureMargins(band);
    const margin = Math.min(left, right);
    return cropBand(band, margin, margin);
}

function encodeStandardRasters(rows: Uint8Array[]): Uint8Array[] {
    return splitIntoBands(rows).map((band) => encodeRaster(cropRightSide(band), NORMAL_SCALE));
}

/** Starts from bands of twice the row limit, because a halved band has half as many rows. */
function encodeFastRasters(rows: Uint8Array[]): Uint8Array[] {
    return splitIntoBands(rows, 2 * MAX_BAND_ROW_COUNT).flatMap((doubleBand) => {
        const croppedBand = cropBothSides(doubleBand);
        return canHalveBand(croppedBand)
            ? [encodeRaster(halveBand(croppedBand), QUADRUPLE_SCALE)]
            : splitIntoBands(doubleBand).map((band) => encodeRaster(cropBothSides(band), NORMAL_SCALE));
    });
}

/** Reports whether the band consists of uniform 2 × 2 blocks, so that halving it loses nothing. */
function canHalveBand(band: Band): boolean {
    const hasEqualBitPairs = (byte: number) => (byte & 0b10101010) >> 1 === (byte & 0b01010101);
    return band.every(
        (row, index) => index % 2 === 1 || (areRowsEqual(row, band[index + 1]) && row.every(hasEqualBitPairs))
    );
}

function halveBand(band: Band): Band {
    return band.filter((_row, index) => index % 2 === 0).map(halveRow);
}

function halveRow(row: Uint8Array): Uint8Array {
    const halvedRow = new Uint8Array(Math.ceil(row.length / 2));
    for (let x = 0; x < halvedRow.length * DOTS_PER_BYTE; x++) {
        if (isDotSet(row, 2 * x)) {
            setDots(halvedRow, x, 1);
        }
    }
    return halvedRow;
}

function encodeRaster(band: Band, scale: number): Uint8Array {
    const rowByteCount = band[0]?.length ?? 0;
    // Width and height are 16-bit little-endian values; both are below 256.
    return concatBytes([PRINT_RASTER, [scale, rowByteCount, 0, band.length, 0], ...band]);
}

function concatBytes(parts: ArrayLike<number>[]): Uint8Array {
    const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}
