import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { LabelRange } from '../../printing/printRange';
import { createWholeNumberSchema } from '../../utils/validation';
import { EqualColumns } from '../EqualColumns';
import { FormSheet } from '../FormSheet';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

interface ReprintSheetProps {
    printedCount: number;
    onReprint: (range: LabelRange) => void;
    onClose: () => void;
}

export function ReprintSheet({ printedCount, onReprint, onClose }: ReprintSheetProps) {
    const { t } = useTranslation();
    // A label beyond printedCount would be printed a second time when the batch resumes.
    const labelIndexSchema = createWholeNumberSchema(1, printedCount);
    const form = useValidatedForm({
        schema: v.pipe(
            v.object({ firstLabelIndex: labelIndexSchema, lastLabelIndex: labelIndexSchema }),
            v.forward(
                v.check((range) => range.firstLabelIndex <= range.lastLabelIndex, t('print.reprint.reversedRange')),
                ['lastLabelIndex']
            )
        ),
        defaultValues: { firstLabelIndex: '', lastLabelIndex: '' },
        onSubmit(range) {
            onClose();
            onReprint(range);
        }
    });

    return (
        <FormSheet
            title={t('print.reprint.title')}
            form={form}
            submitLabel={t('print.reprint.submit')}
            onClose={onClose}
        >
            <Notice
                tone="warning"
                title={t('print.reprint.warningTitle')}
                message={t('print.reprint.warningMessage')}
            />
            <EqualColumns>
                <TextField
                    form={form}
                    name="firstLabelIndex"
                    nextField="lastLabelIndex"
                    label={t('print.reprint.firstLabel')}
                    keyboardType="number-pad"
                />
                <TextField
                    form={form}
                    name="lastLabelIndex"
                    label={t('print.reprint.lastLabel')}
                    keyboardType="number-pad"
                />
            </EqualColumns>
        </FormSheet>
    );
}
