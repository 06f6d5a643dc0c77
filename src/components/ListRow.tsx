import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorToken } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    titleColor?: ColorToken;
    subtitle?: string;
    leading?: ReactNode;
    trailing?: ReactNode;
    onPress?: () => void;
    hasChevron?: boolean;
    /** Removes the vertical padding, for a row inside a padded `Card`. */
    isFlush?: boolean;
}

export function ListRow({
    title,
    titleColor,
    subtitle,
    leading,
    trailing,
    onPress,
    hasChevron,
    isFlush
}: ListRowProps) {
    const hasLargeText = useHasLargeText();
    const rowStyle = [styles.row, !isFlush && styles.padded];
    const content = (
        <>
            {!hasLargeText && leading}
            <View style={styles.text}>
                <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="detail" color="textMuted" numberOfLines={3}>
                        {subtitle}
                    </Text>
                ) : null}
                {hasLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
            </View>
            {!hasLargeText && trailing}
            {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </>
    );

    if (!onPress) {
        return <View style={rowStyle}>{content}</View>;
    }
    return (
        <Touchable onPress={onPress} style={rowStyle}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    padded: { paddingVertical: spacing.md },
    text: { flex: 1 },
    stackedTrailing: { alignSelf: 'flex-end' }
});
