import { useState } from 'react';

import { isJobFinished, writePrintJob, type PrintJob } from '../../printing/printJob';
import { saveUnsentProgress } from '../../printing/unsentProgress';
import type { Batch } from '../../services/schema.gen';
import type { PrintSetup } from './usePrintSetupQuery';
import { useCorrectionMutation, useProgressUpload } from './useProgressMutations';

export type PrintProgress = ReturnType<typeof usePrintProgress>;

/** A batch's printed count and its latest job, as the phone and the server know them together. */
export function usePrintProgress(batch: Batch, { savedJob, unsentPrintedCount }: PrintSetup) {
    const [latestJob, setLatestJob] = useState(savedJob);
    const [phonePrintedCount, setPhonePrintedCount] = useState(unsentPrintedCount);
    const { uploadIntermediateProgress, uploadFinalProgress } = useProgressUpload();
    const correction = useCorrectionMutation(batch.id);

    const jobPrintedCount = latestJob && !latestJob.isReprint ? latestJob.completedLabelIndex : 0;
    const printedCount = Math.max(batch.printedCount, phonePrintedCount, jobPrintedCount);
    // A stored job is obsolete once another phone has printed beyond it.
    const isObsolete = latestJob === savedJob && !savedJob?.isReprint && printedCount > jobPrintedCount;
    const job = isObsolete ? null : latestJob;
    const unfinishedJob = job && !isJobFinished(job) ? job : null;

    function saveJob(newJob: PrintJob | null): Promise<void> {
        setLatestJob(newJob);
        return writePrintJob(batch.id, newJob);
    }

    async function savePrintedCount(count: number) {
        await saveUnsentProgress(batch.id, count);
        setPhonePrintedCount(count);
        uploadIntermediateProgress();
    }

    async function correctPrintedCount(count: number) {
        await correction.mutateAsync(count);
        setPhonePrintedCount(count);
        await saveJob(null);
    }

    return {
        job,
        unfinishedJob,
        printedCount,
        nextLabelIndex: (unfinishedJob?.isReprint ? unfinishedJob.completedLabelIndex : printedCount) + 1,
        saveJob,
        savePrintedCount,
        correctPrintedCount,
        uploadFinalProgress
    };
}
