import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeScanner } from '../../components/camera/CodeScanner';
import { ShortCodeSheet } from '../../components/camera/ShortCodeSheet';
import { SuspendedView } from '../../components/home/Suspension';
import { ScanFailurePanel } from '../../components/scan/ScanFailurePanel';
import { ScanSuccess } from '../../components/scan/ScanSuccess';
import { useScanFlow } from '../../hooks/scan/useScanFlow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { StackScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/apiError';

const codeKinds = ['qr'] as const;

export function ScanScreen({ navigation }: StackScreenProps<'Scan'>) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { result, failure, isChecking, isTyping, handleFrame, submitCode, startTyping, returnToCamera } =
        useScanFlow();

    if (user.status === 'suspended' || hasErrorCode(failure?.error, 'suspended')) {
        return <SuspendedView screenTitle={t('scan.title')} />;
    }

    const failurePanel = failure && (
        <ScanFailurePanel
            failure={failure}
            onRetry={() => submitCode(failure.request)}
            onScanAnother={returnToCamera}
        />
    );

    return (
        <>
            <View aria-hidden={result !== undefined} style={StyleSheet.absoluteFill}>
                <CodeScanner
                    title={t('scan.title')}
                    hint={t('scan.hint')}
                    codeKinds={codeKinds}
                    isChecking={isChecking}
                    resultPanel={failurePanel}
                    onFrame={handleFrame}
                    onTypeCode={startTyping}
                    onClose={navigation.goBack}
                />
            </View>
            {result && (
                <ScanSuccess
                    result={result}
                    onDone={() => navigation.navigate('MechanicTabs', { screen: 'Home' }, { pop: true })}
                    onScanAnother={returnToCamera}
                />
            )}
            {isTyping && (
                <ShortCodeSheet
                    submitLabel={t('scan.submitCode')}
                    hint={t('scan.guessingLimit')}
                    onSubmit={(shortCode) => submitCode({ shortCode })}
                    onClose={returnToCamera}
                />
            )}
        </>
    );
}
