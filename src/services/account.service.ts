import { readData, type ApiClient } from './apiClient';
import type { ChangePinRequest, PinRequest, SetUpiIdRequest, UpdateProfileRequest } from './schema.gen';

export function fetchCurrentUser(api: ApiClient) {
    return readData(api.GET('/me'));
}

export function updateProfile(api: ApiClient, body: UpdateProfileRequest) {
    return readData(api.PATCH('/me', { body }));
}

export function changePin(api: ApiClient, body: ChangePinRequest) {
    return readData(api.PUT('/me/pin', { body }));
}

export function setUpiId(api: ApiClient, body: SetUpiIdRequest) {
    return readData(api.PUT('/me/upi', { body }));
}

export async function deleteAccount(api: ApiClient, body: PinRequest) {
    await api.POST('/me/deletion', { body });
}
