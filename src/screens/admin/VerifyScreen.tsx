import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CodeScanner } from '../../components/camera/CodeScanner';
import { ShortCodeSheet } from '../../components/camera/ShortCodeSheet';
import { ResultPanel } from '../../components/verify/ResultPanel';
import { VerificationResult } from '../../components/verify/VerificationResult';
import { useCodeScanner } from '../../hooks/camera/useCodeScanner';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { useVerifyMutation } from '../../hooks/verify/useVerifyMutation';
import type { StackScreenProps } from '../../navigation/routes';

const codeKinds = ['qr', 'barcode'] as const;

export function VerifyScreen({ navigation }: StackScreenProps<'Verify'>) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const [isTyping, setIsTyping] = useState(false);
    const verifyMutation = useVerifyMutation();
    const { handleFrame, pauseScanning, resumeScanning } = useCodeScanner({ onScan: verifyMutation.mutate });

    function openShortCodeSheet() {
        pauseScanning();
        setIsTyping(true);
    }

    async function verifyShortCode(shortCode: string) {
        await verifyMutation.mutateAsync({ kind: 'shortCode', payload: shortCode });
        setIsTyping(false);
    }

    function restartScanning() {
        verifyMutation.reset();
        setIsTyping(false);
        resumeScanning();
    }

    function renderResult() {
        const { variables: input, data: verification, error } = verifyMutation;
        if (verification) {
            return <VerificationResult input={input} verification={verification} onDismiss={restartScanning} />;
        }
        return (
            error && (
                <ResultPanel
                    tone="warning"
                    icon="cloud-offline-outline"
                    title={t('verify.failed')}
                    subtitle={describeError(error)}
                    action={
                        <Button
                            label={t('common.retry')}
                            icon="refresh"
                            variant="secondary"
                            onPress={() => verifyMutation.mutate(input)}
                        />
                    }
                    onDismiss={restartScanning}
                />
            )
        );
    }

    return (
        <>
            <CodeScanner
                title={t('verify.title')}
                hint={t('verify.hint')}
                codeKinds={codeKinds}
                isChecking={verifyMutation.isPending}
                resultPanel={!isTyping && renderResult()}
                onFrame={handleFrame}
                onTypeCode={openShortCodeSheet}
                onClose={() => navigation.goBack()}
            />
            {isTyping && (
                <ShortCodeSheet submitLabel={t('verify.submit')} onSubmit={verifyShortCode} onClose={restartScanning} />
            )}
        </>
    );
}
