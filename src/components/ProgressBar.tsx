import { StyleSheet, View } from 'react-native';

import { radii, type ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

interface ProgressBarProps {
    value: number;
    max: number;
    /** The name that screen readers announce. */
    label: string;
    color?: ColorToken;
}

export function ProgressBar({ value, max, label, color = 'primary' }: ProgressBarProps) {
    const { colors } = useTheme();
    const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
        >
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: radii.full, overflow: 'hidden' }
});
