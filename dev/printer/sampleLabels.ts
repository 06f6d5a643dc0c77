import { createHash } from 'node:crypto';

import { DOTS_PER_BYTE, type Bitmap } from '../../src/printing/bitmap';
import { toLabelContent, type LabelContent } from '../../src/printing/labelContent';
import type { Code } from '../../src/services/schema.gen';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const RASTER_HEADER_BYTE_COUNT = 8;

/** Returns an unclaimed code that looks random and depends only on `labelIndex`. */
export function createSampleCode(labelIndex: number): Code {
    const digest = createHash('sha256').update(String(labelIndex)).digest();
    const characters = Array.from(digest, (byte) => BASE32_ALPHABET[byte % BASE32_ALPHABET.length]).join('');
    return {
        id: characters,
        token: characters.slice(0, 16),
        shortCode: characters.slice(16, 24),
        labelIndex,
        status: 'unclaimed'
    };
}

export function createSampleLabel(labelIndex: number): LabelContent {
    return toLabelContent(createSampleCode(labelIndex));
}

/** Returns the size of `bitmap` as one full-width raster command, which is how general ESC/POS encoders send it. */
export function countFullWidthBytes({ width, rows }: Bitmap): number {
    return RASTER_HEADER_BYTE_COUNT + (width / DOTS_PER_BYTE) * rows.length;
}
