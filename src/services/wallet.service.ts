import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';
import type { HistoryType, ScanRequest } from './schema.gen';

export function fetchWallet(api: ApiClient) {
    return readData(api.GET('/wallet'));
}

export function fetchHistory(api: ApiClient, query: PageRequest & { type: HistoryType; limit?: number }) {
    return readData(api.GET('/history', { params: { query } }));
}

export function scanCode(api: ApiClient, body: ScanRequest, idempotencyKey: string) {
    return readData(api.POST('/scan', { params: { header: { 'Idempotency-Key': idempotencyKey } }, body }));
}

export function createClaim(api: ApiClient, points: number, idempotencyKey: string) {
    return readData(
        api.POST('/claims', { params: { header: { 'Idempotency-Key': idempotencyKey } }, body: { points } })
    );
}
