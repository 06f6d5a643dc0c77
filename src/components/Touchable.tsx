import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** The base of every pressable control: a button role and visible press feedback. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps) {
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 }
});
