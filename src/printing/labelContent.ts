import type { Code } from '../services/schema.gen';
import { formatQrPayload, formatShortCode } from '../utils/labelCode';

/** The text that differs between the labels of one batch. */
export interface LabelContent {
    qrPayload: string;
    shortCode: string;
    labelIndex: number;
}

/** Neither the payload nor the short code has the format of a real code. */
export const TEST_LABEL: LabelContent = { qrPayload: 'PINION TEST LABEL', shortCode: 'TEST LABEL', labelIndex: 0 };

export function toLabelContent({ token, shortCode, labelIndex }: Code): LabelContent {
    return { qrPayload: formatQrPayload(token), shortCode: formatShortCode(shortCode), labelIndex };
}
