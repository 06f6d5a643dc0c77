import { useMutation, useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { transientQueryOptions } from '../../services/queryClient';
import { createExportLink, fetchReport } from '../../services/report.service';
import type { DateRange } from '../../services/schema.gen';
import { isPreset, resolvePeriod, type ReportPeriod } from '../../utils/reportPeriod';
import { useDateFormatter } from '../useDateFormatter';

/** A preset is cached by name, so it still opens offline on a later day. `range` is that of the data shown. */
export function useReportQuery(period: ReportPeriod) {
    const api = useApiClient();
    const { getToday } = useDateFormatter();
    const query = useQuery({
        queryKey: ['reports', period],
        queryFn: async () => {
            const range = resolvePeriod(period, getToday());
            return { range, report: await fetchReport(api, range) };
        },
        ...(!isPreset(period) && transientQueryOptions)
    });
    return { query, range: query.data?.range ?? resolvePeriod(period, getToday()) };
}

export function useExportLinkMutation() {
    const api = useApiClient();
    return useMutation({ mutationFn: (range: DateRange) => createExportLink(api, range) });
}
