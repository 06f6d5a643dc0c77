import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { COMPACT_FONT_SCALE } from '../constants/typography';
import { Logo } from './Logo';
import { Text } from './Text';

interface HeroTitleProps {
    caption: string;
    title: string;
    action: ReactNode;
}

/** The first line of a home screen's gradient header. */
export function HeroTitle({ caption, title, action }: HeroTitleProps) {
    return (
        <View style={styles.row}>
            <Logo size={40} />
            <View style={styles.text}>
                <Text
                    variant="detail"
                    color="onHeaderMuted"
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                    {caption}
                </Text>
                <Text
                    variant="heading"
                    color="onHeader"
                    role="heading"
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                    {title}
                </Text>
            </View>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 }
});
