import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrintFlow } from '../../hooks/print/usePrintFlow';
import type { PrintMode } from '../../printing/escPos';
import { TEST_LABEL } from '../../printing/labelContent';
import { ConfirmSheet } from '../ConfirmSheet';
import { LabelPreview } from './LabelPreview';
import { TestLabelSheet } from './TestLabelSheet';

interface FastModeSheetProps {
    flow: PrintFlow;
    onClose: () => void;
}

/** Turns fast mode off, or turns it on once the admin has approved a test label. */
export function FastModeSheet({ flow, onClose }: FastModeSheetProps) {
    const { t } = useTranslation();
    const [isTestPrinted, setIsTestPrinted] = useState(false);

    function applyMode(mode: PrintMode) {
        flow.printer.setMode(mode);
        onClose();
    }

    if (flow.printer.mode === 'fast') {
        return (
            <ConfirmSheet
                title={t('print.fastMode.turnOffTitle')}
                message={t('print.fastMode.turnOffMessage')}
                confirmLabel={t('print.fastMode.turnOff')}
                onConfirm={() => applyMode('standard')}
                onClose={onClose}
            />
        );
    }
    if (!isTestPrinted) {
        return (
            <TestLabelSheet
                title={t('print.fastMode.title')}
                message={t('print.fastMode.message')}
                mode="fast"
                flow={flow}
                onPrinted={() => setIsTestPrinted(true)}
                onClose={onClose}
            />
        );
    }
    return (
        <ConfirmSheet
            title={t('print.fastMode.questionTitle')}
            message={t('print.fastMode.questionMessage')}
            confirmLabel={t('print.fastMode.approve')}
            cancelLabel={t('print.fastMode.reject')}
            onConfirm={() => applyMode('fast')}
            onClose={onClose}
        >
            <LabelPreview renderLabel={flow.renderLabel} label={TEST_LABEL} />
        </ConfirmSheet>
    );
}
