import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = sizes.iconCircle }: IconCircleProps) {
    const { colors } = useTheme();
    const { foreground, background } = tones[tone];
    return (
        <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
            <Icon name={icon} size={size / 2} color={foreground} />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full }
});
