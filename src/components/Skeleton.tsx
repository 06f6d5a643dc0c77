import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii, type ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
    height: number;
    width?: DimensionValue;
    radius?: number;
    color?: ColorToken;
}

export function Skeleton({ height, width = '100%', radius = radii.small, color = 'border' }: SkeletonProps) {
    const { colors } = useTheme();
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);

    return (
        <Animated.View style={[{ height, width, borderRadius: radius, backgroundColor: colors[color] }, pulseStyle]} />
    );
}
