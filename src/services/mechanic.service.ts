import { readData, type ApiClient } from './apiClient';
import type { PageRequest } from './pagination';
import type { AddMechanicRequest, CreateAdjustmentRequest, UserStatus } from './schema.gen';

/** Without `status`, lists every mechanic who is not deleted. */
export function fetchMechanics(api: ApiClient, query: { status?: UserStatus } & PageRequest) {
    return readData(api.GET('/admin/mechanics', { params: { query } }));
}

export function fetchMechanic(api: ApiClient, id: string) {
    return readData(api.GET('/admin/mechanics/{id}', { params: { path: { id } } }));
}

export function fetchMechanicWallet(api: ApiClient, id: string) {
    return readData(api.GET('/admin/mechanics/{id}/wallet', { params: { path: { id } } }));
}

export function fetchMechanicHistory(api: ApiClient, id: string, cursor: string | undefined) {
    return readData(api.GET('/admin/mechanics/{id}/history', { params: { path: { id }, query: { cursor } } }));
}

export function addMechanic(api: ApiClient, body: AddMechanicRequest) {
    return readData(api.POST('/admin/mechanics', { body }));
}

export function approveMechanic(api: ApiClient, id: string) {
    return readData(api.POST('/admin/mechanics/{id}/approve', { params: { path: { id } } }));
}

export function rejectMechanic(api: ApiClient, id: string, reason: string) {
    return readData(api.POST('/admin/mechanics/{id}/reject', { params: { path: { id } }, body: { reason } }));
}

export function suspendMechanic(api: ApiClient, id: string, reason: string) {
    return readData(api.POST('/admin/mechanics/{id}/suspend', { params: { path: { id } }, body: { reason } }));
}

export function reactivateMechanic(api: ApiClient, id: string) {
    return readData(api.POST('/admin/mechanics/{id}/reactivate', { params: { path: { id } } }));
}

export function resetMechanicPin(api: ApiClient, id: string, pin: string) {
    return readData(api.POST('/admin/mechanics/{id}/reset-pin', { params: { path: { id } }, body: { pin } }));
}

export function correctMechanicMobile(api: ApiClient, id: string, mobile: string) {
    return readData(api.PATCH('/admin/mechanics/{id}', { params: { path: { id } }, body: { mobile } }));
}

export function adjustPoints(api: ApiClient, id: string, body: CreateAdjustmentRequest, idempotencyKey: string) {
    const params = { path: { id }, header: { 'Idempotency-Key': idempotencyKey } };
    return readData(api.POST('/admin/mechanics/{id}/adjustments', { params, body }));
}
