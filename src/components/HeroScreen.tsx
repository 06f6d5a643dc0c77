import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { Gradient } from './Gradient';
import { ScreenFrame } from './ScreenFrame';

interface HeroScreenProps extends PropsWithChildren {
    /** The content of the gradient header. */
    hero: ReactNode;
    /** How many points of the first child lie on top of the header. */
    overlap?: number;
    /** Stays at the bottom while the content scrolls. */
    footer?: ReactNode;
    dataUpdatedAt?: number;
    onRefresh?: () => Promise<unknown>;
}

/** A tab whose gradient header scrolls with its content. */
export function HeroScreen({ hero, overlap = 0, footer, dataUpdatedAt, onRefresh, children }: HeroScreenProps) {
    const { colors } = useTheme();
    const refreshControl = useRefreshControl(onRefresh, 'onHeader');

    return (
        <ScreenFrame hasGradientHeader dataUpdatedAt={dataUpdatedAt} footer={footer}>
            <View style={[styles.overscrollBackground, { backgroundColor: colors.headerTop }]} />
            <ScrollView
                refreshControl={refreshControl}
                contentContainerStyle={[styles.scrollContent, { backgroundColor: colors.background }]}
            >
                <Gradient style={[styles.hero, { paddingBottom: spacing.lg + overlap }]}>{hero}</Gradient>
                <View style={[styles.content, { marginTop: overlap > 0 ? -overlap : spacing.md }]}>{children}</View>
            </ScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    overscrollBackground: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
    scrollContent: { flexGrow: 1 },
    hero: {
        gap: spacing.lg,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.md,
        borderBottomLeftRadius: radii.sheet,
        borderBottomRightRadius: radii.sheet
    },
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg }
});
