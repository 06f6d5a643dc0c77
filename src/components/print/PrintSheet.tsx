import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import type { PrintFlow } from '../../hooks/print/usePrintFlow';
import { CorrectionSheet } from './CorrectionSheet';
import { FastModeSheet } from './FastModeSheet';
import { PrinterSheet } from './PrinterSheet';
import { ReprintSheet } from './ReprintSheet';
import { TestLabelSheet } from './TestLabelSheet';

export type PrintSheetName = 'printer' | 'correction' | 'reprint' | 'testLabel' | 'fastMode';

interface PrintSheetProps {
    name: PrintSheetName;
    flow: PrintFlow;
    onClose: () => void;
}

/** Shows the named sheet. One that needs a printer is preceded by the choice of a printer. */
export function PrintSheet({ name, flow, onClose }: PrintSheetProps) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const { batch, printer, progress, controls } = flow;

    if (name === 'correction') {
        return (
            <CorrectionSheet
                printedCount={progress.printedCount}
                quantity={batch.quantity}
                onCorrect={progress.correctPrintedCount}
                onClose={onClose}
            />
        );
    }
    if (name === 'printer') {
        return <PrinterSheet onSelect={(device) => printer.selectPrinter(device).then(onClose)} onClose={onClose} />;
    }
    if (!printer.identity) {
        return <PrinterSheet onSelect={printer.selectPrinter} onClose={onClose} />;
    }
    if (name === 'reprint') {
        return (
            <ReprintSheet printedCount={progress.printedCount} onReprint={controls.startReprint} onClose={onClose} />
        );
    }
    if (name === 'fastMode') {
        return <FastModeSheet flow={flow} onClose={onClose} />;
    }
    return (
        <TestLabelSheet
            title={t('print.testLabel.title')}
            message={t('print.testLabel.message')}
            mode={printer.mode}
            flow={flow}
            onPrinted={() => {
                onClose();
                showSuccess(t('print.testLabel.sent'));
            }}
            onClose={onClose}
        />
    );
}
