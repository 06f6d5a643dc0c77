import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { formatUpiPaymentUri, type UpiPayment } from '../../utils/upiPayment';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';
import { Card } from '../Card';
import { QrCode } from '../QrCode';
import { Text } from '../Text';

export function UpiDestination(payment: UpiPayment) {
    const { t } = useTranslation();
    const copyText = useCopyText();
    const [isQrVisible, setIsQrVisible] = useState(false);
    const { upiId } = payment;

    return (
        <Card>
            <View>
                <Text variant="detail" color="textMuted">
                    {t('claims.upiId')}
                </Text>
                <Text variant="bodyStrong">{upiId}</Text>
            </View>
            {isQrVisible && (
                <>
                    <QrCode payload={formatUpiPaymentUri(payment)} label={t('claims.qr.label')} />
                    <Text variant="detail" color="textMuted" align="center">
                        {t('claims.qr.hint')}
                    </Text>
                </>
            )}
            <EqualColumns>
                <Button
                    label={t('common.copy')}
                    accessibilityLabel={t('claims.copyUpiId', { upiId })}
                    icon="copy-outline"
                    variant="secondary"
                    isCompact
                    onPress={() => copyText(upiId)}
                />
                <Button
                    label={t(isQrVisible ? 'claims.qr.hide' : 'claims.qr.show')}
                    icon="qr-code-outline"
                    variant="secondary"
                    isCompact
                    onPress={() => setIsQrVisible(!isQrVisible)}
                />
            </EqualColumns>
        </Card>
    );
}
