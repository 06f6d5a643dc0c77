import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Wallet } from '../../services/schema.gen';
import { formatNumber } from '../../utils/formatters';
import { RetryCard } from './RetryCard';
import { StatisticsCard } from './StatisticsCard';

export function WalletStatistics({ query }: { query: UseQueryResult<Wallet> }) {
    const { t } = useTranslation();
    const wallet = query.data;

    if (!wallet && query.error) {
        return <RetryCard query={query} />;
    }
    return (
        <StatisticsCard
            isRaised
            statistics={[
                { label: t('home.thisMonth'), value: wallet && formatNumber(wallet.monthPoints) },
                { label: t('home.streak'), value: wallet && t('home.months', { count: wallet.streakMonths }) },
                { label: t('home.rank'), value: wallet && (wallet.rank ? `#${formatNumber(wallet.rank)}` : '–') }
            ]}
        />
    );
}
