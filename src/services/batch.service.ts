import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';
import type { CreateBatchRequest, operations, PrintProgressRequest } from './schema.gen';

type CodeQuery = operations['listCodes']['parameters']['query'];

export function fetchBatches(api: ApiClient, query: PageRequest) {
    return readData(api.GET('/batches', { params: { query } }));
}

export function fetchBatch(api: ApiClient, id: string) {
    return readData(api.GET('/batches/{id}', { params: { path: { id } } }));
}

export function createBatch(api: ApiClient, body: CreateBatchRequest, idempotencyKey: string) {
    return readData(api.POST('/batches', { params: { header: { 'Idempotency-Key': idempotencyKey } }, body }));
}

export function savePrintProgress(api: ApiClient, id: string, body: PrintProgressRequest) {
    return readData(api.PATCH('/batches/{id}', { params: { path: { id } }, body }));
}

export function voidBatch(api: ApiClient, id: string) {
    return readData(api.POST('/batches/{id}/void', { params: { path: { id } } }));
}

export function fetchCodes(api: ApiClient, batchId: string, query: CodeQuery) {
    return readData(api.GET('/batches/{id}/codes', { params: { path: { id: batchId }, query } }));
}

export function voidCode(api: ApiClient, id: string) {
    return readData(api.POST('/codes/{id}/void', { params: { path: { id } } }));
}
