import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Code } from '../../services/schema.gen';
import { formatQrPayload, formatShortCode } from '../../utils/labelCode';
import { formatMechanicName } from '../../utils/mechanicName';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DetailRow } from '../DetailRow';
import { QrCode } from '../QrCode';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { CodeStatusPill } from './CodeStatusPill';

interface CodeSheetProps {
    code: Code;
    onVoid: () => void;
    onClose: () => void;
}

export function CodeSheet({ code, onVoid, onClose }: CodeSheetProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useDateFormatter();
    const { token, shortCode, labelIndex, status, claimedBy, claimedAt } = code;
    const isUnclaimed = status === 'unclaimed';

    function openMechanic(mechanicId: string) {
        onClose();
        navigation.navigate('MechanicDetail', { mechanicId });
    }

    const footer = isUnclaimed && (
        <Button label={t('batches.voidCode.action')} icon="ban-outline" variant="dangerSecondary" onPress={onVoid} />
    );

    return (
        <BottomSheet title={formatShortCode(shortCode)} footer={footer} onClose={onClose}>
            <QrCode payload={formatQrPayload(token)} label={t('batches.qrOfLabel', { labelIndex })} />
            {isUnclaimed && (
                <Text variant="detail" color="textMuted" align="center">
                    {t('batches.qrWarning')}
                </Text>
            )}
            <RowGroup>
                <DetailRow
                    label={t('batches.labelNumber', { labelIndex })}
                    value={<CodeStatusPill status={status} />}
                />
                {claimedBy && (
                    <DetailRow
                        label={t('batches.claimedBy')}
                        value={formatMechanicName(claimedBy.name, t)}
                        onPress={() => openMechanic(claimedBy.id)}
                    />
                )}
                {claimedAt && <DetailRow label={t('batches.claimedOn')} value={formatDateTime(claimedAt)} />}
            </RowGroup>
        </BottomSheet>
    );
}
