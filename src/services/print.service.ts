import { toLabelContent, type LabelContent } from '../printing/labelContent';
import { readUnsentProgress, sendUnsentProgress } from '../printing/unsentProgress';
import type { ApiClient } from './apiClient';
import { hasErrorCode } from './apiError';
import { fetchBatch, fetchCodes, savePrintProgress } from './batch.service';

/** Returns one page of a batch's unclaimed codes as labels. */
export async function fetchLabels(
    api: ApiClient,
    batchId: string,
    query: { fromLabelIndex: number; limit?: number }
): Promise<LabelContent[]> {
    const { items } = await fetchCodes(api, batchId, { ...query, status: 'unclaimed' });
    return items.map(toLabelContent);
}

/** Returns the greater of the phone's count and the server's. */
export async function fetchPrintedCount(api: ApiClient, batchId: string): Promise<number> {
    // Read the phone first: its count is deleted only after the server has stored it.
    const unsentProgress = await readUnsentProgress();
    const batch = await fetchBatch(api, batchId);
    return Math.max(unsentProgress[batchId] ?? 0, batch.printedCount);
}

export function uploadUnsentProgress(api: ApiClient): Promise<void> {
    return sendUnsentProgress(async (batchId, printedCount) => {
        try {
            await savePrintProgress(api, batchId, { printedCount });
        } catch (error) {
            // The count of a batch that the server does not have would otherwise block all others for ever.
            if (!hasErrorCode(error, 'not_found')) {
                throw error;
            }
        }
    });
}

export async function correctPrintedCount(api: ApiClient, batchId: string, printedCount: number) {
    // Sending the unsent count first means that it cannot undo the correction, and is not lost if the correction fails.
    await uploadUnsentProgress(api);
    return savePrintProgress(api, batchId, { printedCount, isCorrection: true });
}
