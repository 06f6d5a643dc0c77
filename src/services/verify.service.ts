import { parseQrPayload } from '../utils/labelCode';
import { readData, type ApiClient } from './apiClient';
import type { Verification } from './schema.gen';

/** A code as the camera read it, or a typed short code. */
export interface VerifyInput {
    kind: 'qr' | 'barcode' | 'shortCode';
    payload: string;
}

/** A QR code without a label's format is not recognised, and needs no request. */
export async function verifyCode(api: ApiClient, { kind, payload }: VerifyInput): Promise<Verification> {
    const token = parseQrPayload(payload);
    if (kind === 'qr' && !token) {
        return { result: 'not_recognised' };
    }
    const queries = { qr: { token }, barcode: { barcode: payload }, shortCode: { shortCode: payload } };
    return readData(api.GET('/verify', { params: { query: queries[kind] } }));
}
