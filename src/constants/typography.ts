import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

export const fontAssets = {
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    NotoSansDevanagari_400Regular,
    NotoSansDevanagari_600SemiBold,
    NotoSansDevanagari_700Bold
};

/** One family per weight: Android does not select among loaded font files by `fontWeight`. */
export const fontFamilies = {
    latin: { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
    devanagari: {
        regular: 'NotoSansDevanagari_400Regular',
        semibold: 'NotoSansDevanagari_600SemiBold',
        bold: 'NotoSansDevanagari_700Bold'
    }
} as const satisfies Record<string, Record<string, keyof typeof fontAssets>>;

/** Vowel signs above and below the headline are clipped at a smaller ratio. */
export const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

/** The largest system font scale at which text fits beside other content on a 360 dp screen. */
export const COMPACT_FONT_SCALE = 1.3;

export const textVariants = {
    display: { fontSize: 40, lineHeight: 48, weight: 'bold', letterSpacing: -1 },
    title: { fontSize: 24, lineHeight: 32, weight: 'bold', letterSpacing: -0.4 },
    figure: { fontSize: 20, lineHeight: 28, weight: 'bold', letterSpacing: -0.2 },
    heading: { fontSize: 18, lineHeight: 24, weight: 'semibold', letterSpacing: 0 },
    bodyStrong: { fontSize: 16, lineHeight: 22, weight: 'semibold', letterSpacing: 0 },
    body: { fontSize: 16, lineHeight: 24, weight: 'regular', letterSpacing: 0 },
    label: { fontSize: 14, lineHeight: 20, weight: 'semibold', letterSpacing: 0 },
    detail: { fontSize: 14, lineHeight: 20, weight: 'regular', letterSpacing: 0 },
    captionStrong: { fontSize: 12, lineHeight: 16, weight: 'semibold', letterSpacing: 0 },
    caption: { fontSize: 12, lineHeight: 16, weight: 'regular', letterSpacing: 0 }
} as const;

export type TextVariant = keyof typeof textVariants;
