import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '../../constants/theme';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { useIsOffline } from '../../contexts/ApiContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';
import { OfflinePill } from './OfflinePill';

const windowSizes = { square: { width: 256, height: 256 }, wide: { width: 300, height: 172 } };
const STROKE_WIDTH = 5;

interface ViewfinderProps {
    shape: keyof typeof windowSizes;
    hint: string;
    isChecking: boolean;
}

/** Dims the image around the window, which keeps the white controls readable over a white box. */
export function Viewfinder({ shape, hint, isChecking }: ViewfinderProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const isOffline = useIsOffline();
    const { maskPath, cornersPath } = createWindowPaths(windowSizes[shape]);
    const scrimStyle = { backgroundColor: colors.scrim };
    useAnnouncement(isChecking ? t('camera.checking') : undefined);

    return (
        <View style={StyleSheet.absoluteFill}>
            <View style={[styles.margin, scrimStyle]} />
            <View style={styles.row}>
                <View style={[styles.margin, scrimStyle]} />
                <Svg {...windowSizes[shape]}>
                    <Path d={maskPath} fill={colors.scrim} fillRule="evenodd" />
                    <Path
                        d={cornersPath}
                        fill="none"
                        stroke={colors.accent}
                        strokeWidth={STROKE_WIDTH}
                        strokeLinecap="round"
                    />
                </Svg>
                <View style={[styles.margin, scrimStyle]} />
            </View>
            <View style={[styles.caption, scrimStyle]}>
                <View style={styles.hint}>
                    {isChecking && <ActivityIndicator color={colors.accent} />}
                    <Text
                        variant="bodyStrong"
                        color="onHeader"
                        align="center"
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                        style={styles.hintText}
                    >
                        {isChecking ? t('camera.checking') : hint}
                    </Text>
                </View>
                {isOffline && <OfflinePill />}
            </View>
        </View>
    );
}

/** Each corner is a curve of radius 28, with arms of the same length. */
function createWindowPaths({ width, height }: { width: number; height: number }) {
    const start = STROKE_WIDTH / 2;
    const right = width - start;
    const bottom = height - start;
    const corners = [
        `${start} ${start + 56} v-28 q0 -28 28 -28 h28`,
        `${right - 56} ${start} h28 q28 0 28 28 v28`,
        `${right} ${bottom - 56} v28 q0 28 -28 28 h-28`,
        `${start + 56} ${bottom} h-28 q-28 0 -28 -28 v-28`
    ];
    return {
        cornersPath: `M${corners.join(' M')}`,
        maskPath: `M0 0 H${width} V${height} H0 Z M${corners.join(' L')} Z`
    };
}

const styles = StyleSheet.create({
    margin: { flex: 1 },
    row: { flexDirection: 'row' },
    caption: { flexGrow: 1, flexBasis: 56, alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
    hint: { flexDirection: 'row', gap: spacing.sm },
    hintText: { flexShrink: 1 }
});
