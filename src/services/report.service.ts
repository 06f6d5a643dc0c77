import { readData, type ApiClient } from './apiClient';
import type { DateRange } from './schema.gen';

export function fetchReport(api: ApiClient, range: DateRange) {
    return readData(api.GET('/admin/reports', { params: { query: range } }));
}

export function createExportLink(api: ApiClient, range: DateRange) {
    return readData(api.POST('/admin/exports', { body: range }));
}
