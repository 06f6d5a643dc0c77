import { Children } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../constants/theme';
import type { TextVariant } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { getTextStyle } from '../utils/textStyle';

const MAX_FONT_SCALE = 2;
/** Body text grows by this much at 200%. Larger variants grow by no more. */
const MAX_FONT_SIZE_INCREASE = 16;

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
    variant?: TextVariant;
    color?: ColorToken;
    align?: 'left' | 'center' | 'right';
    isTabular?: boolean;
    /** The largest system font scale that this text follows. */
    maxFontSizeMultiplier?: number;
}

export function Text({
    variant = 'body',
    color = 'text',
    align,
    isTabular,
    maxFontSizeMultiplier = MAX_FONT_SCALE,
    style,
    ...textProps
}: TextProps) {
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const strings = Children.toArray(textProps.children).filter((child) => typeof child === 'string');
    const { fontSize, lineHeight, ...fontStyle } = getTextStyle(variant, strings.join(''));

    // The system font scale is applied here: Android scales line height and font size by different factors.
    const scale = Math.min(fontScale, maxFontSizeMultiplier, 1 + MAX_FONT_SIZE_INCREASE / fontSize);
    const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };

    return (
        <NativeText
            allowFontScaling={false}
            style={[
                fontStyle,
                scaledStyle,
                { color: colors[color], textAlign: align },
                isTabular && styles.tabular,
                style
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    tabular: { fontVariant: ['tabular-nums'] }
});
