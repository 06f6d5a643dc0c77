import { createHash } from 'node:crypto';

import { DOTS_PER_BYTE, type Bitmap } from '../../src/printing/bitmap';
import type { LabelContent } from '../../src/printing/labelContent';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const RASTER_HEADER_BYTE_COUNT = 8;

/** Returns a label whose codes look random and depend only on `labelIndex`. */
export function createSampleLabel(labelIndex: number): LabelContent {
    const digest = createHash('sha256').update(String(labelIndex)).digest();
    const characters = Array.from(digest, (byte) => BASE32_ALPHABET[byte % BASE32_ALPHABET.length]).join('');
    return {
        qrPayload: `MLQ1:${characters.slice(0, 16)}`,
        shortCode: `${characters.slice(16, 20)}-${characters.slice(20, 24)}`,
        labelIndex
    };
}

/** Returns the size of `bitmap` as one full-width raster command, which is how general ESC/POS encoders send it. */
export function countFullWidthBytes({ width, rows }: Bitmap): number {
    return RASTER_HEADER_BYTE_COUNT + (width / DOTS_PER_BYTE) * rows.length;
}
