import { darkColors, lightColors, tones } from '../../constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

const tokenPairs = [
    ...['text', 'textMuted', 'primary', 'success', 'warning', 'danger'].flatMap((foreground) =>
        ['background', 'surface', 'surfaceMuted'].map((background) => [foreground, background])
    ),
    ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
    ...['primary', 'success', 'danger'].map((background) => ['onPrimary', background]),
    ...['accent', 'silver', 'bronze'].map((background) => ['onAccent', background]),
    ...['onHeader', 'onHeaderMuted', 'accent'].map((foreground) => [foreground, 'headerTop']),
    ['onHeader', 'badge']
];

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((channelHex) => {
        const channel = parseInt(channelHex, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
    const [darker, lighter] = hexColors.map(computeLuminance).sort((left, right) => left - right);
    return (lighter + 0.05) / (darker + 0.05);
}

it.each([
    ['light', lightColors],
    ['dark', darkColors]
])('keeps text contrast at 4.5 in the %s theme', (_name, colors) => {
    const failingPairs = tokenPairs.filter(
        ([foreground, background]) => computeContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST
    );

    expect(failingPairs).toEqual([]);
});
