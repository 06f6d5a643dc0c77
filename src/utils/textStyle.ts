import { DEVANAGARI_LINE_HEIGHT_RATIO, fontFamilies, textVariants, type TextVariant } from '../constants/typography';

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Selects the font by `content`, not by interface language: names may use either script in either language. */
export function getTextStyle(variant: TextVariant, content: string) {
    const { fontSize, lineHeight, weight, letterSpacing } = textVariants[variant];
    if (DEVANAGARI_PATTERN.test(content)) {
        return {
            fontFamily: fontFamilies.devanagari[weight],
            fontSize,
            lineHeight: fontSize * DEVANAGARI_LINE_HEIGHT_RATIO,
            letterSpacing: 0
        };
    }
    return { fontFamily: fontFamilies.latin[weight], fontSize, lineHeight, letterSpacing };
}
