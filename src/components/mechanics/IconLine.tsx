import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Extends a 20-point line to a 48-point touch target. */
const TOUCH_PADDING = 14;

interface IconLineProps {
    icon: IconName;
    text: string;
    onPress?: () => void;
}

/** One fact on a card. */
export function IconLine({ icon, text, onPress }: IconLineProps) {
    const content = (
        <>
            <Icon name={icon} size={18} color="textMuted" />
            <Text variant="detail" color={onPress ? 'primary' : 'textMuted'} style={styles.text}>
                {text}
            </Text>
        </>
    );

    if (!onPress) {
        return <View style={styles.line}>{content}</View>;
    }
    return (
        <Touchable onPress={onPress} style={[styles.line, styles.touchTarget]}>
            {content}
            <Icon name="chevron-forward" size={16} color="primary" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flexShrink: 1, minWidth: 0 },
    touchTarget: { paddingVertical: TOUCH_PADDING, marginVertical: -TOUCH_PADDING }
});
