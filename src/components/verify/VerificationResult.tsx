import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Verification } from '../../services/schema.gen';
import type { VerifyInput } from '../../services/verify.service';
import { joinDetails } from '../../utils/formatters';
import { formatShortCode } from '../../utils/labelCode';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { LabelResult } from './LabelResult';
import { ResultPanel } from './ResultPanel';

interface VerificationResultProps {
    input: VerifyInput;
    verification: Verification;
    onDismiss: () => void;
}

export function VerificationResult({ input, verification, onDismiss }: VerificationResultProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { result, part, batch, code, laterAttempts = [] } = verification;

    function addPart() {
        onDismiss();
        navigation.navigate('NewPart', { barcode: input.payload });
    }

    if (result === 'genuine' && batch && code) {
        return <LabelResult batch={batch} code={code} laterAttempts={laterAttempts} onDismiss={onDismiss} />;
    }
    if (result === 'known_part' && part) {
        const openPart = () => navigation.navigate('EditPart', { partId: part.id });
        return (
            <ResultPanel
                tone="primary"
                icon="cube"
                title={t('verify.knownPart.title', { name: part.name })}
                subtitle={joinDetails(part.sku, part.barcode)}
                action={<Button label={t('verify.knownPart.open')} variant="secondary" onPress={openPart} />}
                onDismiss={onDismiss}
            >
                <Notice tone="neutral" message={t('verify.knownPart.message')} />
            </ResultPanel>
        );
    }
    if (result === 'unknown_barcode') {
        return (
            <ResultPanel
                tone="warning"
                icon="barcode-outline"
                title={t('verify.unknownBarcode.title')}
                subtitle={input.payload}
                action={
                    <Button label={t('verify.unknownBarcode.add')} icon="add" variant="secondary" onPress={addPart} />
                }
                onDismiss={onDismiss}
            >
                <Notice tone="neutral" message={t('verify.unknownBarcode.message')} />
            </ResultPanel>
        );
    }

    const source = input.kind === 'shortCode' ? 'shortCode' : 'qr';
    return (
        <ResultPanel
            tone="danger"
            icon="close-circle"
            title={t('verify.notRecognised.title')}
            subtitle={t(`verify.notRecognised.${source}.subtitle`, { shortCode: formatShortCode(input.payload) })}
            onDismiss={onDismiss}
        >
            <Notice tone="neutral" message={t(`verify.notRecognised.${source}.message`)} />
        </ResultPanel>
    );
}
