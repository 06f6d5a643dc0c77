import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { deviceCamera } from '../../platform/camera';

jest.mock('expo-camera', () => ({
    CameraView: 'CameraView',
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }
}));

beforeEach(() => jest.clearAllMocks());

function renderPreview(previewProps) {
    render(<deviceCamera.Preview codeKinds={['qr', 'barcode']} isTorchOn={false} {...previewProps} />);
    return screen.root.props;
}

it('enables only QR detection for the kind qr', () => {
    expect(renderPreview({ codeKinds: ['qr'] }).barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

it('enables the retail symbologies without QR for the kind barcode', () => {
    const { barcodeTypes } = renderPreview({ codeKinds: ['barcode'] }).barcodeScannerSettings;

    expect(barcodeTypes).toEqual(expect.arrayContaining(['ean13', 'upc_a', 'itf14']));
    expect(barcodeTypes).not.toContain('qr');
});

it.each([
    [
        'the raw content on Android',
        { type: 'qr', raw: 'tel:12345', data: '12345' },
        { kind: 'qr', payload: 'tel:12345' }
    ],
    ['the data on iOS', { type: 'qr', data: 'MLQ1:TOKEN' }, { kind: 'qr', payload: 'MLQ1:TOKEN' }],
    ['an EAN-13 as a barcode', { type: 'ean13', data: '8901234567890' }, { kind: 'barcode', payload: '8901234567890' }]
])('reports %s', (_description, nativeResult, expectedCode) => {
    const onCodeScanned = jest.fn();

    renderPreview({ onCodeScanned }).onBarcodeScanned(nativeResult);

    expect(onCodeScanned).toHaveBeenCalledWith(expectedCode);
});

it('reads the permission without prompting', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await deviceCamera.getPermission()).toBe('denied');
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
    ['undetermined', 1],
    ['denied', 1],
    ['granted', 0]
])('requests a permission that is %s %d times', async (status, expectedRequestCount) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status });
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });

    expect(await deviceCamera.requestPermission()).toBe('granted');
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(expectedRequestCount);
});
