import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import type * as RendererModule from '../../printing/label/labelRenderer';
import type { PaperWidthMm } from '../../printing/paper';
import { readPrinterPreferences, type PrinterPreferences } from '../../printing/printerPreferences';
import { readPrintJob, type PrintJob } from '../../printing/printJob';
import { readUnsentProgress } from '../../printing/unsentProgress';
import { transientQueryOptions } from '../../services/queryClient';

/** What the phone holds when the Print screen opens. */
export interface PrintSetup {
    createRenderer(part: RendererModule.LabelPart, paperWidthMm: PaperWidthMm): RendererModule.LabelRenderer;
    preferences: PrinterPreferences;
    savedJob: PrintJob | null;
    unsentPrintedCount: number;
}

/** Evaluates the renderer, and with it fontkit, on first use instead of at start-up. */
function requireRendererModule(): typeof RendererModule {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require is React Native's lazy import.
    return require('../../printing/label/labelRenderer');
}

export function usePrintSetupQuery(batchId: string) {
    const { loadLabelFont } = useDependencies();

    async function loadSetup(): Promise<PrintSetup> {
        const [fontBytes, preferences, savedJob, unsentProgress] = await Promise.all([
            loadLabelFont(),
            readPrinterPreferences(),
            readPrintJob(batchId),
            readUnsentProgress()
        ]);
        return {
            createRenderer: (part, paperWidthMm) =>
                requireRendererModule().createLabelRenderer(fontBytes, part, paperWidthMm),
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
