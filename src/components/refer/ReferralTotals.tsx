import { useTranslation } from 'react-i18next';

import type { ReferralPage } from '../../services/schema.gen';
import { formatNumber } from '../../utils/formatters';
import { StatisticsCard } from '../home/StatisticsCard';

const totalNames = ['referredCount', 'bonusPaidCount', 'totalBonusPoints'] as const;

export function ReferralTotals({ totals }: { totals: Pick<ReferralPage, (typeof totalNames)[number]> }) {
    const { t } = useTranslation();
    const statistics = totalNames.map((name) => ({
        label: t(`refer.totals.${name}`),
        value: formatNumber(totals[name])
    }));
    return <StatisticsCard statistics={statistics} />;
}
