import { create as createQrCode } from 'qrcode';

import { cloneBitmap, createBitmap, DOTS_PER_BYTE, setDots, type Bitmap } from '../bitmap';
import type { LabelContent } from '../labelContent';
import { PRINT_WIDTH_DOTS, type PaperWidthMm } from '../paper';
import { fillOutline } from './outlineRasterizer';
import { createTextShaper, type TextShaper } from './textShaper';
import { wrapToTwoLines } from './wrapText';

// Lengths are in dots. The QR code and the cut line have even coordinates, so fast mode can send them at half size.
const QR_VERSION = 3;
const QR_MODULE_COUNT = 29;
const QR_MODULE_SIZE = 8;
const QR_SIZE = QR_MODULE_COUNT * QR_MODULE_SIZE;
const QR_QUIET_ZONE = 4 * QR_MODULE_SIZE;
const CUT_TOLERANCE = 16;
const QR_TOP = CUT_TOLERANCE + QR_QUIET_ZONE;

const NAME_TOP = QR_TOP + QR_SIZE + QR_QUIET_ZONE;
const NAME_SIDE_MARGIN = 40;
const NAME_FONT_SIZE = 22;
const NAME_ASCENT = 21;
const NAME_LINE_HEIGHT = 32;

const CODE_FONT_SIZE = 28;
const CODE_ASCENT = 31;
const CODE_LINE_HEIGHT = 46;
const LABEL_INDEX_FONT_SIZE = 18;
const LABEL_INDEX_GAP = 12;

const BOTTOM_MARGIN = 24;
const CUT_LINE_THICKNESS = 2;
const CUT_LINE_DASH = 8;

export interface LabelPart {
    name: string;
    sku: string;
}

export type LabelRenderer = (content: LabelContent) => Bitmap;

function normalizeWhitespace(text: string): string {
    return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function drawQrCode(bitmap: Bitmap, payload: string): void {
    const { modules } = createQrCode([{ data: payload, mode: 'alphanumeric' }], {
        version: QR_VERSION,
        errorCorrectionLevel: 'H'
    });
    const left = (bitmap.width - QR_SIZE) / 2;
    for (let moduleY = 0; moduleY < QR_MODULE_COUNT; moduleY++) {
        const dots = new Uint8Array(bitmap.width / DOTS_PER_BYTE);
        for (let moduleX = 0; moduleX < QR_MODULE_COUNT; moduleX++) {
            if (modules.get(moduleY, moduleX)) {
                setDots(dots, left + moduleX * QR_MODULE_SIZE, QR_MODULE_SIZE);
            }
        }
        const top = QR_TOP + moduleY * QR_MODULE_SIZE;
        bitmap.rows.slice(top, top + QR_MODULE_SIZE).forEach((row) => row.set(dots));
    }
}

function drawNameLines(bitmap: Bitmap, shaper: TextShaper, lines: string[]): void {
    lines.forEach((line, lineIndex) => {
        const left = (bitmap.width - shaper.measureText(line, NAME_FONT_SIZE)) / 2;
        const baseline = NAME_TOP + lineIndex * NAME_LINE_HEIGHT + NAME_ASCENT;
        shaper.createOutlines(line, NAME_FONT_SIZE, left, baseline).forEach((outline) => fillOutline(bitmap, outline));
    });
}

function drawCodeLine(bitmap: Bitmap, shaper: TextShaper, { shortCode, labelIndex }: LabelContent, top: number): void {
    const indexText = `#${labelIndex}`;
    const indexOffset = shaper.measureText(shortCode, CODE_FONT_SIZE) + LABEL_INDEX_GAP;
    const left = (bitmap.width - indexOffset - shaper.measureText(indexText, LABEL_INDEX_FONT_SIZE)) / 2;
    [
        ...shaper.createOutlines(shortCode, CODE_FONT_SIZE, left, top + CODE_ASCENT),
        ...shaper.createOutlines(indexText, LABEL_INDEX_FONT_SIZE, left + indexOffset, top + CODE_ASCENT)
    ].forEach((outline) => fillOutline(bitmap, outline));
}

/** Low-cost printers have no cutter. The line shows which QR code a short code belongs to. */
function drawCutLine(bitmap: Bitmap): void {
    for (const row of bitmap.rows.slice(-CUT_LINE_THICKNESS)) {
        for (let left = 0; left < bitmap.width; left += 2 * CUT_LINE_DASH) {
            setDots(row, left, CUT_LINE_DASH);
        }
    }
}

/**
 * Draws the part name once, and returns a function that adds one label's codes to a copy. The SKU replaces a name
 * that the font cannot set.
 */
export function createLabelRenderer(fontBytes: Uint8Array, part: LabelPart, paperWidthMm: PaperWidthMm): LabelRenderer {
    const shaper = createTextShaper(fontBytes);
    const width = PRINT_WIDTH_DOTS[paperWidthMm];
    const title = [part.name, part.sku].map(normalizeWhitespace).find((text) => shaper.hasGlyphs(text)) ?? '';
    const nameLines = wrapToTwoLines(
        title,
        (line) => shaper.measureText(line, NAME_FONT_SIZE) <= width - 2 * NAME_SIDE_MARGIN
    );
    const codeTop = NAME_TOP + nameLines.length * NAME_LINE_HEIGHT;

    const template = createBitmap(width, codeTop + CODE_LINE_HEIGHT + BOTTOM_MARGIN + CUT_LINE_THICKNESS);
    drawNameLines(template, shaper, nameLines);
    drawCutLine(template);

    return (content) => {
        const bitmap = cloneBitmap(template);
        drawQrCode(bitmap, content.qrPayload);
        drawCodeLine(bitmap, shaper, content, codeTop);
        return bitmap;
    };
}
