import './asciiTextDecoder';

import { create, registerFormat, registerShaper, type Font, type GlyphRun, type Path } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';

registerFormat(TTFFont);
registerShaper(IndicShaper);

const MISSING_GLYPH_ID = 0;
const DEVANAGARI_PATTERN = /[\u0900-\u097f]/;
/** Matches a run of Devanagari with its joiners, or a run of anything else. */
const SCRIPT_RUN_PATTERN = /(?:[\u0900-\u097f]|\u200c|\u200d)+|[^\u0900-\u097f]+/g;

export interface TextShaper {
    hasGlyphs(text: string): boolean;
    /** Returns the advance width in dots. */
    measureText(text: string, fontSize: number): number;
    /** Returns one outline per glyph, in dots, with y increasing downwards. */
    createOutlines(text: string, fontSize: number, left: number, baseline: number): Path[];
}

function parseFont(fontBytes: Uint8Array): Font {
    const font = create(fontBytes);
    if (font.type !== 'TTF') {
        throw new Error(`parse label font: type ${font.type} is not TTF`);
    }
    return font;
}

export function createTextShaper(fontBytes: Uint8Array): TextShaper {
    const font = parseFont(fontBytes);
    // Wrapping measures the same words repeatedly, and Devanagari is slow to shape. Short codes, which differ on
    // every label, are Latin and stay out of the cache.
    const devanagariRunCache = new Map<string, GlyphRun>();

    function shapeRun(scriptRun: string): GlyphRun {
        const glyphRun = devanagariRunCache.get(scriptRun) ?? font.layout(scriptRun);
        if (DEVANAGARI_PATTERN.test(scriptRun)) {
            devanagariRunCache.set(scriptRun, glyphRun);
        }
        return glyphRun;
    }

    // fontkit shapes a whole string by the rules of its first script, which breaks Devanagari after Latin.
    function shapeRuns(text: string): GlyphRun[] {
        return (text.match(SCRIPT_RUN_PATTERN) ?? []).map(shapeRun);
    }

    return {
        hasGlyphs: (text) => shapeRuns(text).every((run) => run.glyphs.every(({ id }) => id !== MISSING_GLYPH_ID)),

        measureText: (text, fontSize) =>
            (shapeRuns(text).reduce((width, run) => width + run.advanceWidth, 0) * fontSize) / font.unitsPerEm,

        createOutlines(text, fontSize, left, baseline) {
            const scale = fontSize / font.unitsPerEm;
            let penX = left;
            return shapeRuns(text).flatMap(({ glyphs, positions }) =>
                positions.flatMap(({ xAdvance, xOffset, yOffset }, index) => {
                    const x = penX + xOffset * scale;
                    penX += xAdvance * scale;
                    return glyphs[index]?.path.transform(scale, 0, 0, -scale, x, baseline - yOffset * scale) ?? [];
                })
            );
        }
    };
}
