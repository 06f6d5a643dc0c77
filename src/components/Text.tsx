import { Children } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../constants/theme';
import type { TextVariant } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { getTextStyle } from '../utils/textStyle';

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE_INCREASE = 16;

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorToken;
    align?: 'left' | 'center' | 'right';
    isTabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...textProps }: TextProps) {
    const { colors } = useTheme();
    const strings = Children.toArray(textProps.children).filter((child) => typeof child === 'string');
    const textStyle = getTextStyle(variant, strings.join(''));

    return (
        <NativeText
            // Body text follows the system font scale up to 200%; larger variants grow by the same number of points.
            maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, 1 + MAX_FONT_SIZE_INCREASE / textStyle.fontSize)}
            style={[textStyle, { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    tabular: { fontVariant: ['tabular-nums'] }
});
