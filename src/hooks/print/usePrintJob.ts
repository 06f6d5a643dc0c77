import { useEffect, useRef, useState } from 'react';

import { useApiClient } from '../../contexts/ApiContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { encodeBitmap } from '../../printing/escPos';
import type { LabelRenderer } from '../../printing/label/labelRenderer';
import type { LabelContent } from '../../printing/labelContent';
import { createPrintJob, isJobFinished, type PrintJob } from '../../printing/printJob';
import { printRange, type LabelRange } from '../../printing/printRange';
import { fetchLabels, fetchPrintedCount } from '../../services/print.service';
import type { Batch } from '../../services/schema.gen';
import { playHaptic } from '../../utils/haptics';
import type { Printer } from './usePrinter';
import type { PrintProgress } from './usePrintProgress';

export type PrintStatus = 'idle' | 'starting' | 'printing' | 'stopping' | 'paused' | 'stopped' | 'finished';

export type PrintJobControls = ReturnType<typeof usePrintJob>;

interface PrintJobOptions {
    batch: Batch;
    printer: Printer;
    progress: PrintProgress;
    renderLabel: LabelRenderer;
}

interface RunState {
    phase: 'starting' | 'printing' | 'stopping' | null;
    error: unknown;
    currentLabel: LabelContent | null;
    /** Null until one label has been printed. */
    meanLabelDurationMs: number | null;
}

const INITIAL_RUN_STATE: RunState = { phase: null, error: null, currentLabel: null, meanLabelDurationMs: null };

function getInactiveStatus(job: PrintJob | null, error: unknown): PrintStatus {
    if (job === null) {
        return 'idle';
    }
    if (isJobFinished(job)) {
        return 'finished';
    }
    return error || job.unconfirmedLabelIndex !== null ? 'stopped' : 'paused';
}

/** Starts, pauses and cancels the print job of one batch. */
export function usePrintJob({ batch, printer, progress, renderLabel }: PrintJobOptions) {
    const api = useApiClient();
    const { generateId } = useDependencies();
    const [{ phase, ...runState }, setRunState] = useState(INITIAL_RUN_STATE);
    const activeRunRef = useRef<{ controller: AbortController; completion: Promise<void> } | null>(null);

    useEffect(() => () => activeRunRef.current?.controller.abort(), []);

    function updateRunState(changes: Partial<RunState>) {
        setRunState((current) => ({ ...current, ...changes }));
    }

    async function runJob(initialJob: PrintJob, signal: AbortSignal) {
        let job = initialJob;
        const updateJob = (changes: Partial<PrintJob>) => progress.saveJob((job = { ...job, ...changes }));

        await progress.saveJob(job);
        const session = await printer.getSession();
        await updateJob(await session.synchronize());
        if (!job.isReprint) {
            // Another phone may have printed or corrected this batch since it was loaded.
            await updateJob({ completedLabelIndex: await fetchPrintedCount(api, batch.id) });
        }
        updateRunState({ phase: signal.aborted ? 'stopping' : 'printing' });

        const startTime = performance.now();
        let labelCount = 0;
        await printRange({
            session,
            signal,
            range: { firstLabelIndex: job.completedLabelIndex + 1, lastLabelIndex: job.lastLabelIndex },
            fetchLabels: (fromLabelIndex) => fetchLabels(api, batch.id, { fromLabelIndex }),
            encodeLabel: (label) => encodeBitmap(renderLabel(label), printer.mode),
            onLabelStart(label) {
                const meanLabelDurationMs = labelCount > 0 ? (performance.now() - startTime) / labelCount : null;
                labelCount++;
                updateRunState({ currentLabel: label, meanLabelDurationMs });
                return updateJob({ unconfirmedLabelIndex: label.labelIndex });
            },
            async saveProgress(completedLabelIndex) {
                if (!job.isReprint) {
                    await progress.savePrintedCount(completedLabelIndex);
                }
                await updateJob({ completedLabelIndex, unconfirmedLabelIndex: null });
            }
        });
        if (isJobFinished(job)) {
            playHaptic('success');
        }
    }

    function startJob(job: PrintJob) {
        if (activeRunRef.current) {
            return;
        }
        setRunState({ ...INITIAL_RUN_STATE, phase: 'starting' });
        const controller = new AbortController();
        const completion = runJob(job, controller.signal)
            .catch((error: unknown) => {
                playHaptic('error');
                updateRunState({ error });
            })
            .finally(() => {
                activeRunRef.current = null;
                updateRunState({ phase: null });
                progress.uploadFinalProgress();
            });
        activeRunRef.current = { controller, completion };
    }

    /** Resolves when the label in progress is complete. */
    async function pauseJob() {
        if (activeRunRef.current) {
            updateRunState({ phase: 'stopping' });
            activeRunRef.current.controller.abort();
            await activeRunRef.current.completion;
        }
    }

    async function cancelJob() {
        await pauseJob();
        await progress.saveJob(null);
    }

    const remainingRange = { firstLabelIndex: progress.nextLabelIndex, lastLabelIndex: batch.quantity };
    return {
        ...runState,
        status: phase ?? getInactiveStatus(progress.job, runState.error),
        isActive: phase !== null,
        startOrResume: () => startJob(progress.unfinishedJob ?? createPrintJob(generateId(), remainingRange, false)),
        startReprint: (range: LabelRange) => startJob(createPrintJob(generateId(), range, true)),
        pauseJob,
        cancelJob
    };
}
