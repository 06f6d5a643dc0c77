import { readData, type ApiClient } from './apiClient';
import { ApiError } from './apiError';
import type { LoginRequest, RefreshRequest, RegisterRequest } from './schema.gen';

export function registerAccount(api: ApiClient, body: RegisterRequest) {
    return readData(api.POST('/auth/register', { body }));
}

export function createSession(api: ApiClient, body: LoginRequest) {
    return readData(api.POST('/auth/login', { body }));
}

export function refreshSession(api: ApiClient, body: RefreshRequest) {
    return readData(api.POST('/auth/refresh', { body }));
}

export async function removePushToken(api: ApiClient) {
    await api.POST('/auth/logout');
}

/** Returns the admin's reason when `error` is the refusal of a rejected account's sign-in. */
export function getRejectionReason(error: unknown): string | undefined {
    return error instanceof ApiError && error.code === 'account_rejected' ? error.details.reason : undefined;
}
