import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

export type IconName = IoniconsIconName;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorToken;
}

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
    const { colors } = useTheme();
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
