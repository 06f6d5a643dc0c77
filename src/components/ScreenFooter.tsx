import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../constants/theme';
import { useBottomInset } from '../contexts/BottomInsetContext';
import { useTheme } from '../contexts/ThemeContext';

interface ScreenFooterProps extends PropsWithChildren {
    isAboveKeyboard?: boolean;
    onHeightChange?: (height: number) => void;
}

/** Holds a screen's main action at the bottom, within thumb reach. */
export function ScreenFooter({ isAboveKeyboard = false, onHeightChange, children }: ScreenFooterProps) {
    const { colors } = useTheme();
    const bottomInset = useBottomInset();
    return (
        <KeyboardStickyView enabled={isAboveKeyboard} offset={{ opened: bottomInset }}>
            <View
                onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
                style={[styles.footer, { backgroundColor: colors.background, paddingBottom: spacing.md + bottomInset }]}
            >
                {children}
            </View>
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create({
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
});
