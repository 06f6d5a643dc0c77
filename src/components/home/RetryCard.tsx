import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

/** Replaces one section of Home that failed to load, and leaves the buttons around it usable. */
export function RetryCard({ query }: { query: UseQueryResult }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    return (
        <Card>
            <Text variant="detail" color="textMuted" align="center">
                {describeError(query.error)}
            </Text>
            <Button
                label={t('common.retry')}
                icon="refresh"
                variant="secondary"
                isCompact
                onPress={() => void query.refetch()}
            />
        </Card>
    );
}
