import { readData, type ApiClient } from './apiClient';

export function fetchWallet(api: ApiClient) {
    return readData(api.GET('/wallet'));
}
