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
    /** Makes the line pressable. `label` replaces `text` for screen readers. */
    action?: { icon: IconName; label?: string; onPress: () => void };
}

/** One fact on a card. */
export function IconLine({ icon, text, action }: IconLineProps) {
    const content = (
        <>
            <Icon name={icon} size={18} color="textMuted" />
            <Text variant="detail" color={action ? 'primary' : 'textMuted'} style={styles.text}>
                {text}
            </Text>
        </>
    );

    if (!action) {
        return <View style={styles.line}>{content}</View>;
    }
    return (
        <Touchable aria-label={action.label} onPress={action.onPress} style={[styles.line, styles.touchTarget]}>
            {content}
            <Icon name={action.icon} size={16} color="primary" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flexShrink: 1, minWidth: 0 },
    touchTarget: { paddingVertical: TOUCH_PADDING, marginVertical: -TOUCH_PADDING }
});
