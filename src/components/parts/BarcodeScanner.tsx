import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { useCodeScanner } from '../../hooks/camera/useCodeScanner';
import { playHaptic } from '../../utils/haptics';
import { CodeScanner } from '../camera/CodeScanner';

const codeKinds = ['barcode'] as const;

interface BarcodeScannerProps {
    onScan: (barcode: string) => void;
    onClose: () => void;
}

/** Covers a form with the camera, and closes after one barcode. */
export function BarcodeScanner({ onScan, onClose }: BarcodeScannerProps) {
    const { t } = useTranslation();
    const { handleFrame } = useCodeScanner({
        waitsForLabel: false,
        onScan: ({ payload }) => {
            playHaptic('success');
            onScan(payload);
            onClose();
        }
    });

    return (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            <CodeScanner
                title={t('parts.scanBarcode')}
                hint={t('parts.scanBarcodeHint')}
                codeKinds={codeKinds}
                onFrame={handleFrame}
                onClose={onClose}
            />
        </Modal>
    );
}
