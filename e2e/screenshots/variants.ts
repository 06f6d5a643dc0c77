import { supportedLanguages } from '../../src/i18n/languages';

/** The insets are those of an Android phone with gesture navigation and of an iPhone 14. */
const DEVICES = [
    { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
    { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export const variants = supportedLanguages.flatMap((language) =>
    DEVICES.flatMap(({ viewport, insets }) =>
        COLOR_SCHEMES.map((colorScheme) => ({
            name: `${viewport.width}-${colorScheme}-${language}`,
            language,
            viewport,
            insets,
            colorScheme
        }))
    )
);

export type Variant = (typeof variants)[number];
