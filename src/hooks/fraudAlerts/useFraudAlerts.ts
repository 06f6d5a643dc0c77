import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import {
    dismissFraudAlert,
    fetchFraudAlerts,
    suspendFromFraudAlert,
    type FraudAlertFilter
} from '../../services/fraudAlert.service';
import type { SuspendFromAlertRequest } from '../../services/schema.gen';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['fraudAlerts', 'summary', 'mechanics', 'claims'] } as const;

export function useFraudAlertsQuery(filter: FraudAlertFilter, searchQuery?: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['fraudAlerts', filter],
        fetchPage: (pageRequest) => fetchFraudAlerts(api, { ...filter, ...pageRequest }),
        searchQuery
    });
}

export function useDismissAlertMutation(alertId: string) {
    const api = useApiClient();
    return useMutation({ mutationFn: () => dismissFraudAlert(api, alertId), meta });
}

export function useSuspendFromAlertMutation(alertId: string) {
    const api = useApiClient();
    return useMutation({
        mutationFn: (request: SuspendFromAlertRequest) => suspendFromFraudAlert(api, alertId, request),
        meta
    });
}
