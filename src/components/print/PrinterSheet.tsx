import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePrinterScan } from '../../hooks/print/usePrinterScan';
import type { DiscoveredDevice } from '../../platform/printerTransport';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListSkeleton } from '../ListSkeleton';
import { Notice } from '../Notice';
import { DeviceGroup } from './DeviceGroup';
import { PrinterErrorNotice } from './PrinterErrorNotice';

interface PrinterSheetProps {
    /** Connects to `device`. The sheet shows the error if it rejects. */
    onSelect: (device: DiscoveredDevice) => Promise<void>;
    onClose: () => void;
}

export function PrinterSheet({ onSelect, onClose }: PrinterSheetProps) {
    const { t } = useTranslation();
    const scan = usePrinterScan();
    const connection = useMutation({ mutationFn: onSelect });
    const printers = scan.devices.filter((device) => device.isLikelyPrinter);
    const otherDevices = scan.devices.filter((device) => !device.isLikelyPrinter);

    function connectDevice(device: DiscoveredDevice) {
        if (!connection.isPending) {
            scan.stopScan();
            connection.mutate(device);
        }
    }

    function searchAgain() {
        connection.reset();
        scan.restartScan();
    }

    const groupProps = {
        connectingDeviceId: connection.isPending ? connection.variables.id : undefined,
        onSelect: connectDevice
    };
    const footer = (
        <>
            <PrinterErrorNotice error={connection.error} />
            <Button
                label={t(scan.isScanning ? 'print.printer.searching' : 'print.printer.searchAgain')}
                variant={printers.length > 0 || scan.isScanning ? 'secondary' : 'primary'}
                icon="refresh"
                isLoading={scan.isScanning}
                isDisabled={connection.isPending}
                onPress={searchAgain}
            />
        </>
    );

    return (
        <BottomSheet
            title={t('print.printer.choose')}
            footer={footer}
            onClose={() => !connection.isPending && onClose()}
        >
            <PrinterErrorNotice error={scan.error} />
            {printers.length === 0 && scan.isScanning && <ListSkeleton itemCount={1} />}
            {printers.length === 0 && !scan.isScanning && !scan.error && connection.isIdle && (
                <Notice
                    tone="warning"
                    title={t('print.printer.noneFoundTitle')}
                    message={t('print.printer.noneFoundMessage')}
                    isAnnounced
                />
            )}
            <DeviceGroup title={t('print.printer.printers')} devices={printers} {...groupProps} />
            <DeviceGroup title={t('print.printer.otherDevices')} devices={otherDevices} {...groupProps} />
        </BottomSheet>
    );
}
