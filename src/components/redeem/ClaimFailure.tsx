import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { ApiError, hasErrorCode } from '../../services/apiError';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

const appearances = {
    unconfirmed: { icon: 'hourglass-outline', tone: 'warning' },
    offline: { icon: 'cloud-offline-outline', tone: 'warning' },
    refused: { icon: 'alert-circle-outline', tone: 'danger' }
} as const;

interface ClaimFailureProps {
    points: number;
    error: unknown;
    onRetry: () => Promise<void>;
    onEdit: () => void;
    onOpenClaims: () => void;
}

/** An unconfirmed claim offers no way back to the amount: only the same amount can be retried without a second claim. */
export function ClaimFailure({ points, error, onRetry, onEdit, onOpenClaims }: ClaimFailureProps) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const { runAction: retryClaim, isRunning: isRetrying } = useAsyncAction(onRetry);

    const kind = classifyClaimFailure(error);
    // The form has checked the amount, so a validation failure means that the minimum was raised meanwhile.
    const cause = hasErrorCode(error, 'validation_failed') ? t('redeem.minimumRaised') : describeError(error);
    const title = t(`redeem.failures.${kind}.title`);
    const message = t(`redeem.failures.${kind}.message`, { points: t('common.points', { count: points }), cause });
    useAnnouncement(isRetrying ? undefined : `${title}. ${message}`);

    const footer = (
        <>
            {kind !== 'refused' && (
                <Button label={t('common.retry')} icon="refresh" isLoading={isRetrying} onPress={retryClaim} />
            )}
            <Button
                label={t(kind === 'unconfirmed' ? 'redeem.checkClaims' : 'redeem.backToAmount')}
                variant={kind === 'refused' ? 'primary' : 'secondary'}
                isDisabled={isRetrying}
                onPress={kind === 'unconfirmed' ? onOpenClaims : onEdit}
            />
        </>
    );

    return (
        <Screen title={t('redeem.title')} footer={footer}>
            <ScrollContent>
                <EmptyState title={title} message={message} {...appearances[kind]} />
            </ScrollContent>
        </Screen>
    );
}

function classifyClaimFailure(error: unknown): keyof typeof appearances {
    if (!(error instanceof ApiError) || error.isResultUnknown) {
        return 'unconfirmed';
    }
    return error.code === 'offline' ? 'offline' : 'refused';
}
