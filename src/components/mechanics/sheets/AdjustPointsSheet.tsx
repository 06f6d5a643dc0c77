import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useToast } from '../../../contexts/ToastContext';
import { useAdjustPointsMutation } from '../../../hooks/mechanics/useMechanicMutations';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { createRequiredTextSchema, createWholeNumberSchema, maxLengths, parseIfValid } from '../../../utils/validation';
import { FormSheet } from '../../FormSheet';
import { SegmentedControl } from '../../SegmentedControl';
import { TextField } from '../../TextField';
import type { MechanicSheetProps } from './mechanicSheetProps';

/** The limit of `CreateAdjustmentRequest.points` in server/openapi.yaml. */
const MAX_ADJUSTMENT_POINTS = 1_000_000;

const directions = ['credit', 'debit'] as const;

const schema = v.object({
    points: createWholeNumberSchema(1, MAX_ADJUSTMENT_POINTS),
    reason: createRequiredTextSchema(maxLengths.reason)
});

export function AdjustPointsSheet({ mechanic, onClose }: MechanicSheetProps) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const adjustPointsMutation = useAdjustPointsMutation(mechanic.id);
    const [direction, setDirection] = useState<(typeof directions)[number]>('credit');
    // After a lost response the refetched balance may already include this adjustment.
    const [initialBalance] = useState(mechanic.balance);
    const sign = direction === 'credit' ? 1 : -1;

    const form = useValidatedForm({
        schema,
        defaultValues: { points: '', reason: '' },
        onSubmit: async ({ points, reason }) => {
            const { balance } = await adjustPointsMutation.mutateAsync({ points: sign * points, reason });
            showSuccess(t('mechanics.adjustPoints.success', { balance }));
            onClose();
        }
    });
    const typedPoints = parseIfValid(schema.entries.points, useWatch({ control: form.control, name: 'points' }));

    function describeBalance(): string {
        if (typedPoints === undefined) {
            return t('mechanics.adjustPoints.currentBalance', { balance: initialBalance });
        }
        const newBalance = initialBalance + sign * typedPoints;
        return newBalance < 0
            ? t('mechanics.adjustPoints.maxDebit', { balance: initialBalance })
            : t('mechanics.adjustPoints.balanceChange', { balance: initialBalance, newBalance });
    }

    const submitLabel =
        typedPoints === undefined
            ? t(`mechanics.adjustPoints.${direction}.submit`)
            : t(`mechanics.adjustPoints.${direction}.submitPoints`, {
                  points: t('common.points', { count: typedPoints })
              });

    return (
        <FormSheet
            title={t('mechanics.adjustPoints.action')}
            message={t('mechanics.adjustPoints.message')}
            form={form}
            submitLabel={submitLabel}
            isDestructive={direction === 'debit'}
            onClose={onClose}
        >
            <SegmentedControl
                options={directions.map((value) => ({ value, label: t(`mechanics.adjustPoints.${value}.label`) }))}
                selectedValue={direction}
                onSelect={setDirection}
            />
            <TextField
                form={form}
                name="points"
                nextField="reason"
                label={t('mechanics.adjustPoints.points')}
                hint={describeBalance()}
                keyboardType="number-pad"
            />
            <TextField
                form={form}
                name="reason"
                label={t('common.reason')}
                placeholder={t(`mechanics.adjustPoints.${direction}.placeholder`)}
                hint={t('mechanics.reasonHint')}
            />
        </FormSheet>
    );
}
