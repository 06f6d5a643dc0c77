import { StyleSheet } from 'react-native';

import { sizes, type ColorToken } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
    label: string;
    onPress: () => void;
    color?: ColorToken;
    variant?: 'label' | 'bodyStrong';
}

export function TextLink({ label, onPress, color = 'primary', variant = 'label' }: TextLinkProps) {
    return (
        <Touchable onPress={onPress} style={styles.link}>
            <Text variant={variant} color={color}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' }
});
