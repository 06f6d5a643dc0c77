const ELLIPSIS = '…';
/** Matches a character with its combining marks, or a whole Devanagari conjunct. Hermes has no Intl.Segmenter. */
const GRAPHEME_PATTERN = /.(?:\u094d\u200d?[\u0915-\u0939]|\p{M}|\u200c|\u200d)*/gu;

type FitPredicate = (line: string) => boolean;

/** Returns the longest run of whole graphemes at the start of `text` that fits. */
function findFittingPrefix(text: string, fitsLine: FitPredicate): string {
    let prefix = '';
    for (const grapheme of text.match(GRAPHEME_PATTERN) ?? []) {
        if (!fitsLine(prefix + grapheme)) {
            break;
        }
        prefix += grapheme;
    }
    return prefix;
}

function truncateLine(text: string, fitsLine: FitPredicate): string {
    return fitsLine(text) ? text : findFittingPrefix(text, (line) => fitsLine(line + ELLIPSIS)).trimEnd() + ELLIPSIS;
}

/** Breaks at the last space that fits, or inside a word that is wider than a line, and truncates the second line. */
export function wrapToTwoLines(text: string, fitsLine: FitPredicate): string[] {
    if (fitsLine(text)) {
        return [text];
    }
    const fittingLength = findFittingPrefix(text, fitsLine).length;
    const spaceIndex = text.lastIndexOf(' ', fittingLength);
    const breakIndex = spaceIndex > 0 ? spaceIndex : fittingLength;
    return [text.slice(0, breakIndex), truncateLine(text.slice(breakIndex).trimStart(), fitsLine)];
}
