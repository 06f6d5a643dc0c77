import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { useIsForeground } from '../../hooks/useIsForeground';
import type { CodeKind, ScannedCode } from '../../platform/camera';
import { Button } from '../Button';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CameraUnavailable } from './CameraUnavailable';
import { LiveCamera } from './LiveCamera';
import { Viewfinder } from './Viewfinder';

interface CodeScannerProps {
    title: string;
    /** The instruction under the viewfinder. */
    hint: string;
    codeKinds: readonly CodeKind[];
    /** `handleFrame` of `useCodeScanner`. */
    onFrame: (code: ScannedCode) => void;
    onClose: () => void;
    /** Adds the "Type the code instead" button, which also works without the camera. */
    onTypeCode?: () => void;
    /** Replaces the hint with progress. */
    isChecking?: boolean;
    /** A `SheetPanel`, which replaces the viewfinder. */
    resultPanel?: ReactNode;
}

/** A full-screen scanner with its permission, torch and failure states. */
export function CodeScanner({
    title,
    hint,
    codeKinds,
    onFrame,
    onClose,
    onTypeCode,
    isChecking = false,
    resultPanel
}: CodeScannerProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const permission = useCameraPermission();
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const [hasFailed, setHasFailed] = useState(false);

    const isDenied = permission !== undefined && permission !== 'granted';
    // The preview's `active` prop is iOS-only, so unmounting is what releases the camera.
    const isCameraMounted = permission === 'granted' && !hasFailed && isFocused && isForeground;
    const headerOffset = insets.top + spacing.sm;

    return (
        <View style={[styles.screen, { backgroundColor: colors.camera }]}>
            <FocusedStatusBar isOnDark />
            {isCameraMounted && (
                <LiveCamera
                    codeKinds={codeKinds}
                    torchButtonTop={headerOffset}
                    onCodeScanned={onFrame}
                    onError={() => setHasFailed(true)}
                >
                    {resultPanel ? (
                        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
                    ) : (
                        <Viewfinder
                            shape={codeKinds.includes('qr') ? 'square' : 'wide'}
                            hint={hint}
                            isChecking={isChecking}
                        />
                    )}
                </LiveCamera>
            )}
            <View style={[styles.header, { marginTop: headerOffset }]}>
                <IconButton icon="close" label={t('common.close')} variant="onDark" onPress={onClose} />
                <Text variant="heading" color="onHeader" role="heading" align="center" style={styles.title}>
                    {title}
                </Text>
            </View>
            {resultPanel ? (
                <View style={styles.body}>{resultPanel}</View>
            ) : (
                <View style={[styles.body, styles.actions, { paddingBottom: insets.bottom + spacing.md }]}>
                    {(isDenied || hasFailed) && (
                        <CameraUnavailable cause={isDenied ? 'denied' : 'failed'} onRetry={() => setHasFailed(false)} />
                    )}
                    {onTypeCode && (
                        <Button
                            label={t('camera.typeCode')}
                            icon="keypad-outline"
                            variant="onDark"
                            isDisabled={isChecking}
                            onPress={onTypeCode}
                        />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        marginLeft: spacing.gutter,
        // Leaves the torch button uncovered.
        marginRight: spacing.gutter + sizes.touchTarget
    },
    title: { flex: 1, paddingHorizontal: spacing.sm },
    body: { flex: 1, justifyContent: 'flex-end', paddingTop: spacing.sm },
    actions: { gap: spacing.sm, paddingHorizontal: spacing.gutter }
});
