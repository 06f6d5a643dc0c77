import type { LabelContent } from './labelContent';
import type { PrinterSession } from './printerSession';

/** Inclusive and 1-based. */
export interface LabelRange {
    firstLabelIndex: number;
    lastLabelIndex: number;
}

interface PrintRangeOptions {
    session: PrinterSession;
    range: LabelRange;
    /** Returns the next page of unclaimed labels from `fromLabelIndex`, in order. An empty page ends the batch. */
    fetchLabels(fromLabelIndex: number): Promise<LabelContent[]>;
    encodeLabel(label: LabelContent): Uint8Array;
    onLabelStart(label: LabelContent): Promise<void>;
    /** Awaited before the next label starts, so a killed app can repeat one label at most. */
    saveProgress(completedLabelIndex: number): Promise<void>;
    /** Stops the job after the label in progress. */
    signal: AbortSignal;
}

/** Prints the unclaimed labels of `range`, holding one page of codes and one raster at a time. */
export async function printRange(options: PrintRangeOptions): Promise<void> {
    const { session, range, signal } = options;
    let completedLabelIndex = range.firstLabelIndex - 1;
    let page: LabelContent[] = [];

    while (completedLabelIndex < range.lastLabelIndex && !signal.aborted) {
        if (page.length === 0) {
            page = await options.fetchLabels(completedLabelIndex + 1);
        }
        const [label] = page;
        if (label?.labelIndex === completedLabelIndex + 1) {
            await options.onLabelStart(label);
            await session.printLabel(options.encodeLabel(label));
            page = page.slice(1);
            completedLabelIndex = label.labelIndex;
        } else {
            // Every code before the next unclaimed one is claimed or voided, and counts as completed.
            completedLabelIndex = Math.min((label?.labelIndex ?? Infinity) - 1, range.lastLabelIndex);
        }
        await options.saveProgress(completedLabelIndex);
    }

    // Every label is already counted, so a failed feed does not fail the job.
    await session.feedToTearBar().catch(() => undefined);
}
