import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useToast } from '../../contexts/ToastContext';
import { useSuspendFromAlertMutation } from '../../hooks/fraudAlerts/useFraudAlerts';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../i18n/i18n';
import type { FraudAlert } from '../../services/schema.gen';
import { createOptionalTextSchema, maxLengths } from '../../utils/validation';
import { FieldLayout } from '../FieldLayout';
import { FormSheet } from '../FormSheet';
import { RadioRow } from '../RadioRow';
import { RowGroup } from '../RowGroup';
import { TextField } from '../TextField';
import { listSuspendableMechanics } from './suspendableMechanics';

const schema = v.object({
    mechanicId: v.pipe(
        v.string(),
        v.nonEmpty(() => i18n.t('fraudAlerts.mechanicRequired'))
    ),
    reason: createOptionalTextSchema(maxLengths.note)
});

export function SuspendFromAlertSheet({ alert, onClose }: { alert: FraudAlert; onClose: () => void }) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const suspendMutation = useSuspendFromAlertMutation(alert.id);
    const { mechanic, firstClaimant } = alert;

    const form = useValidatedForm({
        schema,
        // A repeat claim preselects nobody: the later scanner is often the honest buyer.
        defaultValues: { mechanicId: firstClaimant ? '' : mechanic.id, reason: '' },
        onSubmit: async (request) => {
            await suspendMutation.mutateAsync(request);
            showSuccess(t('fraudAlerts.suspended'));
            onClose();
        }
    });
    const { field, fieldState } = useController({ control: form.control, name: 'mechanicId' });

    return (
        <FormSheet
            title={
                firstClaimant
                    ? t('fraudAlerts.suspendWhichTitle')
                    : t('fraudAlerts.suspendTitle', { name: mechanic.name })
            }
            message={t('fraudAlerts.suspendMessage')}
            form={form}
            submitLabel={t('fraudAlerts.suspendMechanic')}
            isDestructive
            onClose={onClose}
        >
            {firstClaimant && (
                <FieldLayout label={t('fraudAlerts.mechanic')} errorMessage={fieldState.error?.message}>
                    <RowGroup>
                        {listSuspendableMechanics(alert).map(({ id, name }) => (
                            <RadioRow
                                key={id}
                                label={name}
                                detail={t(
                                    id === firstClaimant.id ? 'fraudAlerts.scannedFirst' : 'fraudAlerts.scannedLater'
                                )}
                                isSelected={id === field.value}
                                onSelect={() => field.onChange(id)}
                            />
                        ))}
                    </RowGroup>
                </FieldLayout>
            )}
            <TextField
                form={form}
                name="reason"
                label={t('common.optional', { label: t('common.reason') })}
                hint={t('fraudAlerts.reasonHint')}
            />
        </FormSheet>
    );
}
