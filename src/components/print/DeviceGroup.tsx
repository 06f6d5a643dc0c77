import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { DiscoveredDevice } from '../../platform/printerTransport';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

interface DeviceGroupProps {
    title: string;
    devices: DiscoveredDevice[];
    connectingDeviceId: string | undefined;
    onSelect: (device: DiscoveredDevice) => void;
}

export function DeviceGroup({ title, devices, connectingDeviceId, onSelect }: DeviceGroupProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();

    function renderDevice(device: DiscoveredDevice) {
        const isConnecting = device.id === connectingDeviceId;
        return (
            <ListRow
                key={device.id}
                leading={
                    device.isLikelyPrinter ? (
                        <IconCircle icon="print-outline" />
                    ) : (
                        <IconCircle icon="bluetooth" tone="neutral" />
                    )
                }
                title={device.name}
                subtitle={isConnecting ? t('print.printer.connecting') : undefined}
                trailing={isConnecting && <ActivityIndicator color={colors.primary} />}
                hasChevron={!isConnecting}
                onPress={() => onSelect(device)}
            />
        );
    }

    if (devices.length === 0) {
        return null;
    }
    return (
        <>
            <Text variant="label" color="textMuted" role="heading">
                {title}
            </Text>
            <RowGroup>{devices.map(renderDevice)}</RowGroup>
        </>
    );
}
