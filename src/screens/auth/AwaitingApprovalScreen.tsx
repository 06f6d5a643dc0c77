import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { ApprovalSteps } from '../../components/auth/ApprovalSteps';
import { AuthCard } from '../../components/auth/AuthCard';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { RejectionNotice } from '../../components/auth/RejectionNotice';
import { Button } from '../../components/Button';
import { CallDistributorButton } from '../../components/CallDistributorButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useApprovalCheck } from '../../hooks/auth/useApprovalCheck';
import type { Credentials } from '../../hooks/auth/useSignInMutation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { hasErrorCode } from '../../services/apiError';
import { getRejectionReason } from '../../services/auth.service';

interface AwaitingApprovalScreenProps {
    credentials: Credentials;
    onExit: () => void;
}

export function AwaitingApprovalScreen({ credentials, onExit }: AwaitingApprovalScreenProps) {
    const { t } = useTranslation();
    const { formatTime } = useDateFormatter();
    const { checkApproval, isChecking, error, checkedAt } = useApprovalCheck(credentials);
    const rejectionReason = getRejectionReason(error);
    const backButton = (
        <IconButton icon="chevron-back" label={t('auth.backToSignIn')} variant="onDark" onPress={onExit} />
    );

    // This is the stack's only route, so Android Back would otherwise leave the app.
    useEffect(() => {
        if (Platform.OS !== 'android') {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onExit();
            return true;
        });
        return () => subscription.remove();
    }, [onExit]);

    if (rejectionReason) {
        return (
            <AuthLayout topLeft={backButton}>
                <AuthHeading title={t('auth.rejectedHeading')} message={t('auth.rejectedMessage')} />
                <AuthCard>
                    <RejectionNotice reason={rejectionReason} />
                    <Button label={t('auth.checkAgain')} icon="refresh" onPress={checkApproval} />
                </AuthCard>
            </AuthLayout>
        );
    }
    return (
        <AuthLayout topLeft={backButton}>
            <AuthHeading title={t('auth.awaitingTitle')} message={t('auth.awaitingMessage')} />
            <AuthCard>
                <ApprovalSteps mobile={credentials.mobile} />
                {hasErrorCode(error, 'account_pending') ? (
                    <Notice
                        tone="neutral"
                        message={t('auth.stillPending', { time: formatTime(checkedAt) })}
                        isAnnounced
                    />
                ) : (
                    <ErrorNotice error={error} />
                )}
                <Button label={t('auth.checkAgain')} icon="refresh" isLoading={isChecking} onPress={checkApproval} />
            </AuthCard>
            <CallDistributorButton variant="onDark" />
        </AuthLayout>
    );
}
