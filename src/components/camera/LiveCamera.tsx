import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { CameraPreviewProps } from '../../platform/camera';
import { IconButton } from '../IconButton';

interface LiveCameraProps
    extends PropsWithChildren, Pick<CameraPreviewProps, 'codeKinds' | 'onCodeScanned' | 'onError'> {
    torchButtonTop: number;
}

/** The camera image under `children`. Each mount starts with the torch off, and offers it once the camera is ready. */
export function LiveCamera({ torchButtonTop, children, ...previewProps }: LiveCameraProps) {
    const { t } = useTranslation();
    const { Preview } = useDependencies().camera;
    const [isReady, setIsReady] = useState(false);
    const [isTorchOn, setIsTorchOn] = useState(false);

    return (
        <View style={StyleSheet.absoluteFill}>
            <Preview isTorchOn={isTorchOn} onReady={() => setIsReady(true)} {...previewProps} />
            {children}
            {isReady && (
                <View style={[styles.torchButton, { top: torchButtonTop }]}>
                    <IconButton
                        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                        label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
                        variant={isTorchOn ? 'accent' : 'onDark'}
                        onPress={() => setIsTorchOn(!isTorchOn)}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    torchButton: { position: 'absolute', right: spacing.gutter }
});
