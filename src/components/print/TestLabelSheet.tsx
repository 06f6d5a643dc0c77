import { useTranslation } from 'react-i18next';

import type { PrintFlow } from '../../hooks/print/usePrintFlow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PrintMode } from '../../printing/escPos';
import { TEST_LABEL } from '../../printing/labelContent';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { LabelPreview } from './LabelPreview';
import { PrinterErrorNotice } from './PrinterErrorNotice';

interface TestLabelSheetProps {
    title: string;
    message: string;
    mode: PrintMode;
    flow: PrintFlow;
    onPrinted: () => void;
    onClose: () => void;
}

export function TestLabelSheet({ title, message, mode, flow, onPrinted, onClose }: TestLabelSheetProps) {
    const { t } = useTranslation();
    const { runAction, isRunning, error } = useAsyncAction(() => flow.printTestLabel(mode).then(onPrinted));

    const footer = (
        <>
            <PrinterErrorNotice error={error} />
            <Button label={t('print.testLabel.print')} icon="print-outline" isLoading={isRunning} onPress={runAction} />
        </>
    );
    // The sheet stays open during the transfer, so that a job cannot write to the printer at the same time.
    return (
        <BottomSheet title={title} message={message} footer={footer} onClose={() => !isRunning && onClose()}>
            <LabelPreview renderLabel={flow.renderLabel} label={TEST_LABEL} />
        </BottomSheet>
    );
}
