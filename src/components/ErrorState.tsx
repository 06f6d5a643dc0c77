import { useTranslation } from 'react-i18next';

import { useErrorDescriber } from '../hooks/useErrorDescriber';
import { isConnectionError } from '../services/apiError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const isOffline = isConnectionError(error);

    return (
        <EmptyState
            icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            tone={isOffline ? 'warning' : 'danger'}
            title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
            message={describeError(error)}
        >
            <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </EmptyState>
    );
}
