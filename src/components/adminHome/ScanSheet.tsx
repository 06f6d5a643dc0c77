import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Scan } from '../../services/schema.gen';
import { formatSignedNumber } from '../../utils/formatters';
import { formatShortCode } from '../../utils/labelCode';
import { formatMechanicName } from '../../utils/mechanicName';
import { BottomSheet } from '../BottomSheet';
import { DetailRow } from '../DetailRow';
import { RowGroup } from '../RowGroup';

export function ScanSheet({ scan, onClose }: { scan: Scan; onClose: () => void }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useDateFormatter();

    function openMechanic() {
        onClose();
        navigation.navigate('MechanicDetail', { mechanicId: scan.mechanic.id });
    }

    function openBatch() {
        onClose();
        navigation.navigate('BatchDetail', { batchId: scan.batchId });
    }

    return (
        <BottomSheet title={scan.partName} onClose={onClose}>
            <RowGroup>
                <DetailRow
                    label={t('mechanics.mechanic')}
                    value={formatMechanicName(scan.mechanic.name, t)}
                    onPress={openMechanic}
                />
                <DetailRow
                    label={t('adminHome.todayScans.code')}
                    value={formatShortCode(scan.shortCode)}
                    onPress={openBatch}
                />
                <DetailRow label={t('adminHome.todayScans.points')} value={formatSignedNumber(scan.points)} />
                <DetailRow label={t('adminHome.todayScans.time')} value={formatDateTime(scan.createdAt)} />
            </RowGroup>
        </BottomSheet>
    );
}
