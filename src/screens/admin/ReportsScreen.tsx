import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../components/EqualColumns';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryView } from '../../components/QueryView';
import { DateRangeFields } from '../../components/reports/DateRangeFields';
import { ExportSheet } from '../../components/reports/ExportSheet';
import { ReportView } from '../../components/reports/ReportView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { radii } from '../../constants/theme';
import { useReportQuery } from '../../hooks/reports/useReports';
import { isPreset, reportPresets, type ReportPeriod } from '../../utils/reportPeriod';

export function ReportsScreen() {
    const { t } = useTranslation();
    const [period, setPeriod] = useState<ReportPeriod>('last30Days');
    const [isExportOpen, setIsExportOpen] = useState(false);
    const { query, range } = useReportQuery(period);

    const exportButton = (
        <IconButton icon="download-outline" label={t('reports.export.title')} onPress={() => setIsExportOpen(true)} />
    );
    const toolbar = (
        <ChipGroup
            options={reportPresets.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
            selectedValue={isPreset(period) ? period : undefined}
            onSelect={setPeriod}
        />
    );

    return (
        <Screen
            title={t('reports.title')}
            headerActions={exportButton}
            toolbar={toolbar}
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <ScrollContent onRefresh={query.refetch}>
                <DateRangeFields range={range} onChange={setPeriod} />
                <QueryView query={query} skeleton={<ReportSkeleton />}>
                    {({ report }) => <ReportView key={range.from + range.to} report={report} />}
                </QueryView>
            </ScrollContent>
            {isExportOpen && <ExportSheet range={range} onClose={() => setIsExportOpen(false)} />}
        </Screen>
    );
}

function ReportSkeleton() {
    return (
        <>
            <EqualColumns>
                <Skeleton height={94} radius={radii.card} />
                <Skeleton height={94} radius={radii.card} />
            </EqualColumns>
            <Skeleton height={272} radius={radii.card} />
            <ListSkeleton itemCount={3} />
        </>
    );
}
