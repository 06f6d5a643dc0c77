import { readJson, writeJson } from './jsonStorage';
import type { LabelRange } from './printRange';

/** One run over a range of a batch. It is stored on the phone until it ends, and contains no codes. */
export interface PrintJob extends LabelRange {
    id: string;
    /** A reprint does not change the batch's `printedCount`. */
    isReprint: boolean;
    completedLabelIndex: number;
    /** The label that was started and not completed. Part of it may have been printed. */
    unconfirmedLabelIndex: number | null;
    /** Null until the printer has been probed. */
    reportsStatus: boolean | null;
}

export function createPrintJob(id: string, range: LabelRange, isReprint: boolean): PrintJob {
    return {
        ...range,
        id,
        isReprint,
        completedLabelIndex: range.firstLabelIndex - 1,
        unconfirmedLabelIndex: null,
        reportsStatus: null
    };
}

export function isJobFinished(job: PrintJob): boolean {
    return job.completedLabelIndex >= job.lastLabelIndex;
}

function getStorageKey(batchId: string): string {
    return `printJob:${batchId}`;
}

export function readPrintJob(batchId: string): Promise<PrintJob | null> {
    return readJson<PrintJob | null>(getStorageKey(batchId), null);
}

export function writePrintJob(batchId: string, job: PrintJob | null): Promise<void> {
    return writeJson(getStorageKey(batchId), job === null || isJobFinished(job) ? null : job);
}
