/** Colours of surfaces that look the same in both themes: the gradient header, the camera and printed labels. */
const fixedColors = {
    accent: '#F2B63C',
    accentHalo: 'rgba(242, 182, 60, 0.16)',
    onAccent: '#0B1F44',
    silver: '#CBD3DF',
    bronze: '#DDA06B',
    headerTop: '#1B4A94',
    headerBottom: '#0B1F44',
    headerOverlay: 'rgba(255, 255, 255, 0.14)',
    onHeader: '#FFFFFF',
    onHeaderMuted: '#C5D2E8',
    badge: '#C4281C',
    camera: '#14161A',
    scrim: 'rgba(5, 9, 18, 0.6)',
    paper: '#FFFFFF',
    ink: '#000000',
    transparent: 'transparent'
};

export const lightColors = {
    ...fixedColors,
    background: '#F6F7F9',
    surface: '#FFFFFF',
    surfaceMuted: '#EEF0F4',
    surfaceRaised: '#FFFFFF',
    border: '#E2E5EB',
    inputBorder: '#C6CCD6',
    text: '#141922',
    textMuted: '#5B6473',
    primary: '#17407F',
    primarySoft: '#B5C9EA',
    primaryTint: '#E7EEF9',
    onPrimary: '#FFFFFF',
    warning: '#855B00',
    warningTint: '#FDF3DA',
    success: '#067647',
    successTint: '#E2F5EB',
    danger: '#C4281C',
    dangerTint: '#FDEAE8'
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
    ...fixedColors,
    background: '#0B0E14',
    surface: '#161B24',
    surfaceMuted: '#202733',
    surfaceRaised: '#364052',
    border: '#2A3240',
    inputBorder: '#424D60',
    text: '#F3F5F8',
    textMuted: '#9AA4B5',
    primary: '#8DB4F7',
    primarySoft: '#41608F',
    primaryTint: '#18263F',
    onPrimary: '#0B1F44',
    warning: '#F2C563',
    warningTint: '#33290F',
    success: '#4ED39A',
    successTint: '#10291F',
    danger: '#FF8A7F',
    dangerTint: '#361715'
};

export const tones = {
    primary: { foreground: 'primary', background: 'primaryTint' },
    success: { foreground: 'success', background: 'successTint' },
    warning: { foreground: 'warning', background: 'warningTint' },
    danger: { foreground: 'danger', background: 'dangerTint' },
    neutral: { foreground: 'textMuted', background: 'surfaceMuted' }
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, gutter: 16 } as const;

export const radii = { small: 8, input: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 48, control: 56, iconCircle: 44 } as const;

export const durations = { fast: 150, normal: 250, slow: 400 } as const;

export const shadows = {
    small: { boxShadow: '0 1px 3px rgba(11, 31, 68, 0.14)' },
    large: { boxShadow: '0 6px 18px rgba(11, 31, 68, 0.14)' }
} as const;
