const QR_PAYLOAD_PREFIX = 'MLQ1:';
const TOKEN_PATTERN = /^[A-Z2-7]{16}$/;

export function formatQrPayload(token: string): string {
    return QR_PAYLOAD_PREFIX + token;
}

/** Returns the token of a Pinion label, or undefined for any other QR content. */
export function parseQrPayload(payload: string): string | undefined {
    const token = payload.slice(QR_PAYLOAD_PREFIX.length);
    return payload.startsWith(QR_PAYLOAD_PREFIX) && TOKEN_PATTERN.test(token) ? token : undefined;
}

/** "7KQ2M4XA" becomes "7KQ2-M4XA". */
export function formatShortCode(shortCode: string): string {
    return `${shortCode.slice(0, 4)}-${shortCode.slice(4)}`;
}
