import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';
import type { CreatePartRequest, UpdatePartRequest } from './schema.gen';

export function fetchParts(api: ApiClient, query: PageRequest) {
    return readData(api.GET('/parts', { params: { query } }));
}

export function fetchPart(api: ApiClient, id: string) {
    return readData(api.GET('/parts/{id}', { params: { path: { id } } }));
}

export function createPart(api: ApiClient, body: CreatePartRequest) {
    return readData(api.POST('/parts', { body }));
}

export function updatePart(api: ApiClient, id: string, body: UpdatePartRequest) {
    return readData(api.PATCH('/parts/{id}', { params: { path: { id } }, body }));
}

/** The server detects CSV or .xlsx from `fileBytes`, so one media type serves both. */
export function importParts(api: ApiClient, fileBytes: Uint8Array<ArrayBuffer>, query: { dryRun: boolean }) {
    return readData(
        api.POST('/parts/import', {
            params: { query },
            headers: { 'Content-Type': 'application/octet-stream' },
            // The generated type of a binary body is `string`, so the serializer supplies the bytes.
            body: '',
            bodySerializer: () => fileBytes
        })
    );
}
