import { useTranslation } from 'react-i18next';

import { useDistributorQuery } from '../../hooks/useDistributorQuery';
import type { Report } from '../../services/schema.gen';
import { formatRupees } from '../../utils/formatters';
import { EqualColumns } from '../EqualColumns';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { PeriodChange } from './PeriodChange';
import { ScansCard } from './ScansCard';
import { StatTile } from './StatTile';
import { TopMechanicsCard } from './TopMechanicsCard';
import { TopPartsCard } from './TopPartsCard';

const comparedFigures = ['pointsIssued', 'pointsRedeemed'] as const;

export function ReportView({ report }: { report: Report }) {
    const { t } = useTranslation();
    const paisePerPoint = useDistributorQuery().data?.paisePerPoint;
    const { previousPeriod, scanCount, pointsOutstanding, newMechanicCount, topParts, topMechanics } = report;

    return (
        <>
            <EqualColumns>
                {comparedFigures.map((figure) => (
                    <StatTile
                        key={figure}
                        label={t(`reports.${figure}`)}
                        value={report[figure]}
                        caption={<PeriodChange value={report[figure]} previousValue={previousPeriod[figure]} />}
                    />
                ))}
            </EqualColumns>
            {scanCount > 0 ? (
                <ScansCard report={report} />
            ) : (
                <Card>
                    <ListRow
                        isFlush
                        leading={<IconCircle icon="bar-chart-outline" />}
                        title={t('reports.noScansTitle')}
                        subtitle={t('reports.noScansMessage')}
                    />
                </Card>
            )}
            <EqualColumns>
                <StatTile
                    label={t('reports.pointsOutstanding')}
                    value={pointsOutstanding}
                    caption={
                        paisePerPoint
                            ? t('reports.outstandingWorth', { amount: formatRupees(pointsOutstanding * paisePerPoint) })
                            : t('reports.outstandingCaption')
                    }
                />
                <StatTile
                    label={t('reports.newMechanics')}
                    value={newMechanicCount}
                    caption={t('reports.newMechanicsCaption')}
                />
            </EqualColumns>
            {topParts.length > 0 && <TopPartsCard parts={topParts} />}
            {topMechanics.length > 0 && <TopMechanicsCard mechanics={topMechanics} />}
        </>
    );
}
