import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createWholeNumberSchema, parseIfValid } from '../../utils/validation';
import { FormSheet } from '../FormSheet';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

interface CorrectionSheetProps {
    printedCount: number;
    quantity: number;
    onCorrect: (printedCount: number) => Promise<void>;
    onClose: () => void;
}

function CorrectionWarning({ printedCount, correctedCount }: { printedCount: number; correctedCount: number }) {
    const { t } = useTranslation();
    const message = t(correctedCount < printedCount ? 'print.correction.repeats' : 'print.correction.skips', {
        count: Math.abs(printedCount - correctedCount),
        firstLabelIndex: Math.min(printedCount, correctedCount) + 1,
        lastLabelIndex: Math.max(printedCount, correctedCount)
    });
    return <Notice tone="warning" message={message} isAnnounced />;
}

export function CorrectionSheet({ printedCount, quantity, onCorrect, onClose }: CorrectionSheetProps) {
    const { t } = useTranslation();
    const countSchema = createWholeNumberSchema(0, quantity);
    const form = useValidatedForm({
        schema: v.object({ printedCount: countSchema }),
        defaultValues: { printedCount: String(printedCount) },
        onSubmit: (values) => onCorrect(values.printedCount).then(onClose)
    });
    const typedCount = useWatch({ control: form.control, name: 'printedCount' });
    const correctedCount = parseIfValid(countSchema, typedCount) ?? printedCount;

    return (
        <FormSheet
            title={t('print.correction.title')}
            message={t('print.correction.message')}
            form={form}
            submitLabel={t('common.save')}
            onClose={onClose}
        >
            <TextField
                form={form}
                name="printedCount"
                label={t('print.correction.field')}
                hint={t('print.correction.hint')}
                keyboardType="number-pad"
                selectTextOnFocus
            />
            {correctedCount !== printedCount && (
                <CorrectionWarning printedCount={printedCount} correctedCount={correctedCount} />
            )}
        </FormSheet>
    );
}
