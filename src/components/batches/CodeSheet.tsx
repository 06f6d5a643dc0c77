import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Code } from '../../services/schema.gen';
import { formatQrPayload, formatShortCode } from '../../utils/labelCode';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { QrCode } from '../QrCode';
import { Text } from '../Text';
import { CodeDetails } from './CodeDetails';

interface CodeSheetProps {
    code: Code;
    onVoid: () => void;
    onClose: () => void;
}

export function CodeSheet({ code, onVoid, onClose }: CodeSheetProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { token, shortCode, labelIndex, status } = code;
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
            <CodeDetails code={code} onOpenMechanic={openMechanic} />
        </BottomSheet>
    );
}
