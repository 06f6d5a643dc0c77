import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { COMPACT_FONT_SCALE } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { Icon } from './Icon';
import { Text } from './Text';

const AGE_UPDATE_INTERVAL_MS = 30_000;

/** `dataUpdatedAt` is the query's timestamp in milliseconds. A screen without a query omits it. */
export function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatAge } = useDateFormatter();
    const now = useCurrentTime(AGE_UPDATE_INTERVAL_MS);

    return (
        <View role="alert" style={[styles.banner, { backgroundColor: colors.warningTint }]}>
            <Icon name="cloud-offline-outline" size={18} color="warning" />
            <Text variant="label" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
                {dataUpdatedAt
                    ? t('common.offlineWithAge', { age: formatAge(dataUpdatedAt, now) })
                    : t('common.offline')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.sm
    },
    text: { flexShrink: 1 }
});
