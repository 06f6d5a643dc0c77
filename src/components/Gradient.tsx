import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

export function Gradient(viewProps: ViewProps) {
    const { colors } = useTheme();
    return <LinearGradient colors={[colors.headerTop, colors.headerBottom]} {...viewProps} />;
}
