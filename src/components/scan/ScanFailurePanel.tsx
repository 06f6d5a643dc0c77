import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ScanFailure } from '../../hooks/scan/useScanFlow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { ApiError, hasErrorCode } from '../../services/apiError';
import { Button } from '../Button';
import { CallDistributorButton } from '../CallDistributorButton';
import { OfflinePill } from '../camera/OfflinePill';
import { IconCircle } from '../IconCircle';
import { SheetPanel } from '../SheetPanel';
import { Text } from '../Text';
import { classifyScanFailure, scanFailureKinds } from './scanFailureKinds';

interface ScanFailurePanelProps {
    failure: ScanFailure;
    onRetry: () => Promise<void>;
    onScanAnother: () => void;
}

export function ScanFailurePanel({ failure, onRetry, onScanAnother }: ScanFailurePanelProps) {
    const { t } = useTranslation();
    const { formatDate, formatTime } = useDateFormatter();
    const describeError = useErrorDescriber();
    const { runAction: retryScan, isRunning: isRetrying } = useAsyncAction(onRetry);

    const kind = classifyScanFailure(failure);
    const { icon, tone, remedy } = scanFailureKinds[kind];
    const claimedAt = failure.error instanceof ApiError ? failure.error.details.claimedAt : undefined;
    const title = t(`scan.failures.${kind}.title`);
    const message = t(`scan.failures.${kind}.message`, {
        date: claimedAt ? formatDate(claimedAt) : '',
        time: claimedAt ? formatTime(claimedAt) : '',
        cause: describeError(failure.error)
    });
    useAnnouncement(isRetrying ? undefined : `${title}. ${message}`);

    const footer = (
        <>
            {remedy === 'retry' && (
                <Button label={t('common.retry')} icon="refresh" isLoading={isRetrying} onPress={retryScan} />
            )}
            <Button
                label={t('scan.scanAnother')}
                variant={remedy === 'retry' ? 'secondary' : 'primary'}
                isDisabled={isRetrying}
                onPress={onScanAnother}
            />
            {remedy === 'call' && <CallDistributorButton />}
        </>
    );

    return (
        <SheetPanel footer={footer}>
            <View style={styles.explanation}>
                <IconCircle icon={icon} tone={tone} size={64} />
                <Text variant="title" role="heading" align="center">
                    {title}
                </Text>
                <Text color="textMuted" align="center">
                    {message}
                </Text>
                {kind === 'unconfirmed' && hasErrorCode(failure.error, 'offline') && <OfflinePill />}
            </View>
        </SheetPanel>
    );
}

const styles = StyleSheet.create({
    explanation: { alignItems: 'center', gap: spacing.sm }
});
