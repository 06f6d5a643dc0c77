/** The text that differs between the labels of one batch. */
export interface LabelContent {
    qrPayload: string;
    shortCode: string;
    labelIndex: number;
}

/** Neither the payload nor the short code has the format of a real code. */
export const TEST_LABEL: LabelContent = { qrPayload: 'PINION TEST LABEL', shortCode: 'TEST LABEL', labelIndex: 0 };
