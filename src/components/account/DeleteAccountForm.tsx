import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useDeleteAccountMutation } from '../../hooks/account/useAccountMutations';
import { useDistributorQuery } from '../../hooks/useDistributorQuery';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatRupees } from '../../utils/formatters';
import { pinSchema } from '../../utils/validation';
import { FormScreen } from '../FormScreen';
import { Notice } from '../Notice';
import { PinField } from '../PinField';

const schema = v.object({ pin: pinSchema });

export function DeleteAccountForm({ balance }: { balance: number }) {
    const { t } = useTranslation();
    const paisePerPoint = useDistributorQuery().data?.paisePerPoint;
    const deleteMutation = useDeleteAccountMutation();
    const form = useValidatedForm({ schema, defaultValues: { pin: '' }, onSubmit: deleteMutation.mutateAsync });

    const forfeitTitle = paisePerPoint
        ? t('account.deletion.forfeitWithValue', { count: balance, amount: formatRupees(balance * paisePerPoint) })
        : t('account.deletion.forfeit', { count: balance });

    return (
        <FormScreen
            title={t('account.deletion.title')}
            form={form}
            submitLabel={t('account.deletion.submit')}
            isDestructive
        >
            <Notice
                tone="danger"
                title={balance > 0 ? forfeitTitle : undefined}
                message={t('account.deletion.erased')}
            />
            <Notice tone="neutral" title={t('account.deletion.keptTitle')} message={t('account.deletion.kept')} />
            <PinField form={form} name="pin" label={t('account.confirmWithPin')} />
        </FormScreen>
    );
}
