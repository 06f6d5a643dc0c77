import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { PartField } from '../../components/batches/PartField';
import { PointsAtStake } from '../../components/batches/PointsAtStake';
import { EqualColumns } from '../../components/EqualColumns';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useCreateBatchMutation } from '../../hooks/batches/useBatches';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../i18n/i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { createOptionalTextSchema, createWholeNumberSchema, maxLengths, parseIfValid } from '../../utils/validation';

const MAX_POINTS_EACH = 1000;
const MAX_QUANTITY = 5000;

const sizeSchema = v.object({
    pointsEach: createWholeNumberSchema(1, MAX_POINTS_EACH),
    quantity: createWholeNumberSchema(1, MAX_QUANTITY)
});

const schema = v.object({
    ...sizeSchema.entries,
    partId: v.pipe(
        v.string(),
        v.nonEmpty(() => i18n.t('batches.form.partRequired'))
    ),
    name: createOptionalTextSchema(maxLengths.name)
});

export function NewBatchScreen({ navigation, route }: StackScreenProps<'NewBatch'>) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const createMutation = useCreateBatchMutation();
    // The part picker returns its choice as a route parameter, so this screen stays mounted and keeps its input.
    const part = route.params?.part;

    const form = useValidatedForm({
        schema,
        defaultValues: { partId: part?.id ?? '', pointsEach: '', quantity: '', name: '' },
        onSubmit: async (request) => {
            const batch = await createMutation.mutateAsync(request);
            showSuccess(t('batches.form.generated', { count: batch.quantity }));
            navigation.replace('BatchDetail', { batchId: batch.id });
        }
    });
    const { control, setValue, formState } = form;
    const size = parseIfValid(sizeSchema, useWatch({ control }));

    useEffect(() => {
        if (part) {
            setValue('partId', part.id, { shouldValidate: true });
        }
    }, [part, setValue]);

    return (
        <FormScreen
            title={t('batches.new')}
            form={form}
            submitLabel={size ? t('batches.form.generateCount', { count: size.quantity }) : t('batches.form.generate')}
        >
            <PartField
                part={part}
                errorMessage={formState.errors.partId?.message}
                onPress={() => navigation.navigate('PartPicker')}
            />
            <EqualColumns>
                <TextField
                    form={form}
                    name="pointsEach"
                    nextField="quantity"
                    label={t('batches.form.pointsEach')}
                    placeholder={t('batches.form.range', { max: MAX_POINTS_EACH })}
                    keyboardType="number-pad"
                />
                <TextField
                    form={form}
                    name="quantity"
                    nextField="name"
                    label={t('batches.form.quantity')}
                    placeholder={t('batches.form.range', { max: MAX_QUANTITY })}
                    keyboardType="number-pad"
                />
            </EqualColumns>
            <PointsAtStake size={size} />
            <TextField
                form={form}
                name="name"
                label={t('common.optional', { label: t('batches.form.name') })}
                hint={t('batches.form.nameHint')}
            />
        </FormScreen>
    );
}
