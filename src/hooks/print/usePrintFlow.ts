import { useMemo } from 'react';

import { encodeBitmap, type PrintMode } from '../../printing/escPos';
import { TEST_LABEL } from '../../printing/labelContent';
import type { Batch } from '../../services/schema.gen';
import { useNextLabelQuery } from './useNextLabelQuery';
import { usePrinter } from './usePrinter';
import { usePrintJob } from './usePrintJob';
import { usePrintProgress } from './usePrintProgress';
import type { PrintSetup } from './usePrintSetupQuery';

export type PrintFlow = ReturnType<typeof usePrintFlow>;

/** Combines the printer, the progress and the job of the Print screen. */
export function usePrintFlow(batch: Batch, setup: PrintSetup) {
    const printer = usePrinter(setup.preferences);
    const progress = usePrintProgress(batch, setup);
    const renderLabel = useMemo(
        () => setup.createRenderer({ name: batch.partName, sku: batch.partSku }, printer.paperWidthMm),
        [setup, batch.partName, batch.partSku, printer.paperWidthMm]
    );
    const controls = usePrintJob({ batch, printer, progress, renderLabel });
    const nextLabelQuery = useNextLabelQuery(
        batch.id,
        Math.min(progress.nextLabelIndex, batch.quantity),
        !controls.isActive
    );
    const previewLabel = nextLabelQuery.data ?? controls.currentLabel ?? (nextLabelQuery.isLoading ? null : TEST_LABEL);

    async function printTestLabel(mode: PrintMode) {
        const session = await printer.getSession();
        await session.synchronize();
        await session.printLabel(encodeBitmap(renderLabel(TEST_LABEL), mode));
        await session.feedToTearBar();
    }

    return { batch, printer, progress, controls, renderLabel, previewLabel, printTestLabel };
}
