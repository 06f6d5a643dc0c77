import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface CameraUnavailableProps {
    cause: 'denied' | 'failed';
    onRetry: () => void;
}

export function CameraUnavailable({ cause, onRetry }: CameraUnavailableProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { systemSettings } = useDependencies();

    return (
        <>
            <ScrollView contentContainerStyle={styles.explanation}>
                <View style={[styles.circle, { backgroundColor: colors.headerOverlay }]}>
                    <Icon name="camera-outline" size={44} color="onHeader" />
                </View>
                <Text variant="title" color="onHeader" role="heading" align="center">
                    {t(`camera.${cause}.title`)}
                </Text>
                <Text color="onHeaderMuted" align="center">
                    {t(`camera.${cause}.message`)}
                </Text>
            </ScrollView>
            {cause === 'denied' ? (
                <Button
                    label={t('common.openSettings')}
                    icon="settings-outline"
                    variant="accent"
                    onPress={() => void systemSettings.openAppSettings()}
                />
            ) : (
                <Button label={t('common.retry')} icon="refresh" variant="accent" onPress={onRetry} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
    circle: { padding: spacing.xl, marginBottom: spacing.sm, borderRadius: radii.full }
});
