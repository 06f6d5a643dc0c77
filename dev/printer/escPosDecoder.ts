import { DOTS_PER_BYTE, isDotSet, setDots } from '../../src/printing/bitmap';

const DLE = 0x10;
const ESC = 0x1b;
const GS = 0x1d;

interface DecoderTarget {
    getPrintWidthDots(): number;
    onRow(row: Uint8Array): void;
    /** `GS r`, which a printer answers after the preceding data. */
    onStatusQuery(): void;
    /** `DLE EOT`, which a printer answers at once. */
    onRealTimeStatusQuery(): void;
}

/** A parser that is resumed with one received byte at each `yield`. */
type ByteParser<Result = void> = Generator<void, Result, number>;

function* readUint16(): ByteParser<number> {
    return (yield) + (yield) * 256;
}

function* readRaster(target: DecoderTarget, isCentered: boolean): ByteParser {
    const scale = (yield) === 3 ? 2 : 1;
    const rowByteCount = yield* readUint16();
    const rowCount = yield* readUint16();
    const printWidth = target.getPrintWidthDots();
    const imageWidth = rowByteCount * DOTS_PER_BYTE * scale;
    const left = isCentered ? Math.max(0, (printWidth - imageWidth) / 2) : 0;

    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        const sourceRow = new Uint8Array(rowByteCount);
        for (let byteIndex = 0; byteIndex < rowByteCount; byteIndex++) {
            sourceRow[byteIndex] = yield;
        }
        const printedRow = new Uint8Array(printWidth / DOTS_PER_BYTE);
        for (let x = 0; x < rowByteCount * DOTS_PER_BYTE; x++) {
            if (isDotSet(sourceRow, x)) {
                setDots(printedRow, left + x * scale, scale);
            }
        }
        for (let repetition = 0; repetition < scale; repetition++) {
            target.onRow(printedRow);
        }
    }
}

function* readCommands(target: DecoderTarget): ByteParser {
    let isCentered = false;
    for (;;) {
        const prefix = yield;
        if (prefix !== ESC && prefix !== GS && prefix !== DLE) {
            continue;
        }
        const command = String.fromCharCode(yield);
        if (prefix === ESC && command === '@') {
            isCentered = false;
        } else if (prefix === ESC && command === 'a') {
            isCentered = (yield) === 1;
        } else if (prefix === GS && command === 'v' && (yield) === 0x30) {
            yield* readRaster(target, isCentered);
        } else if (prefix === GS && command === 'r' && (yield) === 1) {
            target.onStatusQuery();
        } else if (prefix === DLE && command === '\x04' && (yield) === 4) {
            target.onRealTimeStatusQuery();
        }
    }
}

/**
 * Returns a function that consumes an ESC/POS stream one byte at a time. As in a real printer, the bytes that follow
 * a truncated raster are read as its pixels.
 */
export function createEscPosDecoder(target: DecoderTarget): (byte: number) => void {
    const parser = readCommands(target);
    parser.next();
    return (byte) => void parser.next(byte);
}
