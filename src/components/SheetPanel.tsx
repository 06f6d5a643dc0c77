import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

const ENTRY_OFFSET = 120;

interface SheetPanelProps extends PropsWithChildren {
    /** Buttons that stay visible while `children` scroll. */
    footer?: ReactNode;
}

/** The surface of a bottom sheet, without a modal: it slides in at the bottom of its parent. */
export function SheetPanel({ footer, children }: SheetPanelProps) {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const scrollRef = useRef<ScrollView>(null);
    const offset = useSharedValue(ENTRY_OFFSET);
    const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    useEffect(() => {
        offset.set(withTiming(0, { duration: durations.fast }));
    }, [offset]);

    // The keyboard shrinks the panel, and every sheet has its fields at the end.
    useEffect(() => {
        const subscription = KeyboardEvents.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
        return () => subscription.remove();
    }, []);

    return (
        <Animated.View
            style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }, entryStyle]}
        >
            <ScrollView
                ref={scrollRef}
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    panel: { flexShrink: 1, overflow: 'hidden', borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
    content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xl },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }
});
