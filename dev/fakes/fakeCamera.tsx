import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { Camera, CameraPermission, CameraPreviewProps, CodeKind } from '../../src/platform/camera';
import { createEmitter } from './emitter';

export interface FakeCameraSettings {
    permission: CameraPermission;
    /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
    promptAnswer: CameraPermission;
    /** Makes a preview call `onError` in place of `onReady` when it mounts. */
    failsToStart: boolean;
}

export type FakeCamera = ReturnType<typeof createFakeCamera>;

/** `scene` is drawn in place of the camera image. */
export function createFakeCamera(scene: ReactNode = null) {
    const settings: FakeCameraSettings = { permission: 'granted', promptAnswer: 'granted', failsToStart: false };
    const previewChanges = createEmitter();
    let previewProps: CameraPreviewProps | null = null;

    function setPreviewProps(props: CameraPreviewProps | null) {
        previewProps = props;
        previewChanges.emit();
    }

    function Preview(props: CameraPreviewProps) {
        const startCamera = useEffectEvent(() => (settings.failsToStart ? props.onError() : props.onReady()));

        useEffect(() => {
            setPreviewProps(props);
            return () => setPreviewProps(null);
        }, [props]);
        useEffect(() => {
            startCamera();
        }, []);

        return scene;
    }

    const adapter: Camera = {
        getPermission: async () => settings.permission,
        async requestPermission() {
            if (settings.permission === 'undetermined') {
                settings.permission = settings.promptAnswer;
            }
            return settings.permission;
        },
        Preview
    };

    return {
        ...adapter,
        configure: (changes: Partial<FakeCameraSettings>) => void Object.assign(settings, changes),
        subscribe: previewChanges.subscribe,
        isRunning: () => previewProps !== null,
        isTorchOn: () => previewProps?.isTorchOn ?? false,
        canDetect: (kind: CodeKind) => previewProps?.codeKinds.includes(kind) ?? false,
        /** Delivers one frame. As on a phone, nothing happens unless a running preview has enabled `kind`. */
        emitCode(payload: string, kind: CodeKind = 'qr') {
            if (previewProps?.codeKinds.includes(kind)) {
                previewProps.onCodeScanned({ kind, payload });
            }
        }
    };
}
