import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { LabelPart, LabelRenderer } from '../../printing/label/labelRenderer';
import type { PaperWidthMm } from '../../printing/paper';
import { readPrinterPreferences, type PrinterPreferences } from '../../printing/printerPreferences';
import { readPrintJob, type PrintJob } from '../../printing/printJob';
import { readUnsentProgress } from '../../printing/unsentProgress';
import { transientQueryOptions } from '../../services/queryClient';

/** What the phone holds when the Print screen opens. */
export interface PrintSetup {
    createRenderer(part: LabelPart, paperWidthMm: PaperWidthMm): LabelRenderer;
    preferences: PrinterPreferences;
    savedJob: PrintJob | null;
    unsentPrintedCount: number;
}

export function usePrintSetupQuery(batchId: string) {
    const { loadLabelFont } = useDependencies();

    async function loadSetup(): Promise<PrintSetup> {
        const [{ createLabelRenderer }, fontBytes, preferences, savedJob, unsentProgress] = await Promise.all([
            // A dynamic import keeps the evaluation of fontkit out of the app's start-up.
            import('../../printing/label/labelRenderer'),
            loadLabelFont(),
            readPrinterPreferences(),
            readPrintJob(batchId),
            readUnsentProgress()
        ]);
        return {
            createRenderer: (part, paperWidthMm) => createLabelRenderer(fontBytes, part, paperWidthMm),
            preferences,
            savedJob,
            unsentPrintedCount: unsentProgress[batchId] ?? 0
        };
    }

    return useQuery({
        ...transientQueryOptions,
        queryKey: ['printSetup', batchId],
        queryFn: loadSetup,
        staleTime: 'static',
        gcTime: 0
    });
}
