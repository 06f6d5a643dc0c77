import { Camera as ExpoCamera, CameraView, type BarcodeScanningResult, type BarcodeType } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';
export type CodeKind = 'qr' | 'barcode';

export interface ScannedCode {
    kind: CodeKind;
    payload: string;
}

export interface CameraPreviewProps {
    codeKinds: readonly CodeKind[];
    isTorchOn: boolean;
    onReady: () => void;
    onError: () => void;
    /** Called for every frame that contains a code. */
    onCodeScanned: (code: ScannedCode) => void;
}

export interface Camera {
    getPermission: () => Promise<CameraPermission>;
    requestPermission: () => Promise<CameraPermission>;
    /** Fills its parent. The camera runs while this component is mounted. */
    Preview: ComponentType<CameraPreviewProps>;
}

const BARCODE_TYPES_BY_KIND: Record<CodeKind, BarcodeType[]> = {
    qr: ['qr'],
    barcode: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39']
};

function DeviceCameraPreview({ codeKinds, isTorchOn, onReady, onError, onCodeScanned }: CameraPreviewProps) {
    function handleBarcodeScanned({ type, raw, data }: BarcodeScanningResult) {
        // On Android, `data` is ML Kit's display value, which can omit parts of the content. iOS has no `raw`.
        onCodeScanned({ kind: type === 'qr' ? 'qr' : 'barcode', payload: raw ?? data });
    }

    return (
        <CameraView
            style={StyleSheet.absoluteFill}
            enableTorch={isTorchOn}
            barcodeScannerSettings={{ barcodeTypes: codeKinds.flatMap((kind) => BARCODE_TYPES_BY_KIND[kind]) }}
            onCameraReady={onReady}
            onMountError={onError}
            onBarcodeScanned={handleBarcodeScanned}
        />
    );
}

async function getPermission(): Promise<CameraPermission> {
    return (await ExpoCamera.getCameraPermissionsAsync()).status;
}

async function requestPermission(): Promise<CameraPermission> {
    // A request pauses the Android activity even when no prompt appears, which the app sees as going to the background.
    if ((await getPermission()) === 'granted') {
        return 'granted';
    }
    return (await ExpoCamera.requestCameraPermissionsAsync()).status;
}

export const deviceCamera: Camera = { getPermission, requestPermission, Preview: DeviceCameraPreview };
