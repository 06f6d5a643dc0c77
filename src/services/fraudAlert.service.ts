import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';
import type { FraudAlertStatus, FraudAlertType, SuspendFromAlertRequest } from './schema.gen';

export interface FraudAlertFilter {
    status?: FraudAlertStatus;
    type?: FraudAlertType;
    mechanicId?: string;
}

export function fetchFraudAlerts(api: ApiClient, query: FraudAlertFilter & PageRequest) {
    return readData(api.GET('/admin/fraud-alerts', { params: { query } }));
}

export function dismissFraudAlert(api: ApiClient, id: string) {
    return readData(api.POST('/admin/fraud-alerts/{id}/dismiss', { params: { path: { id } } }));
}

export function suspendFromFraudAlert(api: ApiClient, id: string, body: SuspendFromAlertRequest) {
    return readData(api.POST('/admin/fraud-alerts/{id}/suspend', { params: { path: { id } }, body }));
}
