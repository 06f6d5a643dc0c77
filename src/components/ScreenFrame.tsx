import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../contexts/ApiContext';
import { BottomInsetContext } from '../contexts/BottomInsetContext';
import { useTheme } from '../contexts/ThemeContext';
import { FocusedStatusBar } from './FocusedStatusBar';
import { OfflineBanner } from './OfflineBanner';

interface ScreenFrameProps extends PropsWithChildren {
    /** Continues a gradient header behind the status bar. */
    hasGradientHeader?: boolean;
    /** When the screen's main query was loaded, for the offline banner. */
    dataUpdatedAt?: number;
    /** A `ScreenFooter`. */
    footer?: ReactNode;
}

/** The parts that every screen shares: background, safe areas, status bar and offline banner. */
export function ScreenFrame({ hasGradientHeader = false, dataUpdatedAt, footer, children }: ScreenFrameProps) {
    const { colors, isDark } = useTheme();
    const insets = useSafeAreaInsets();
    const isOffline = useIsOffline();
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    // A query that never loaded has timestamp 0, and its error state already names the cause.
    const hasBanner = isOffline && dataUpdatedAt !== 0;

    return (
        <View style={[styles.frame, { backgroundColor: colors.background }]}>
            <FocusedStatusBar isOnDark={hasGradientHeader || isDark} />
            <View style={[{ height: insets.top }, hasGradientHeader && { backgroundColor: colors.headerTop }]} />
            {hasBanner && <OfflineBanner dataUpdatedAt={dataUpdatedAt} />}
            <BottomInsetContext value={hasTabBar || footer ? 0 : insets.bottom}>
                <View style={styles.frame}>{children}</View>
            </BottomInsetContext>
            <BottomInsetContext value={hasTabBar ? 0 : insets.bottom}>{footer}</BottomInsetContext>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1 }
});
