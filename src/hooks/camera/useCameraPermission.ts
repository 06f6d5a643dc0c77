import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { CameraPermission } from '../../platform/camera';

/** Requests the permission once, and reads it again on each return to the foreground. Undefined until answered. */
export function useCameraPermission(): CameraPermission | undefined {
    const { camera } = useDependencies();
    const [permission, setPermission] = useState<CameraPermission>();

    useEffect(() => {
        function storePermission(answer: Promise<CameraPermission>) {
            answer.then(setPermission, () => setPermission('denied'));
        }

        storePermission(camera.requestPermission());
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                storePermission(camera.getPermission());
            }
        });
        return () => subscription.remove();
    }, [camera]);

    return permission;
}
