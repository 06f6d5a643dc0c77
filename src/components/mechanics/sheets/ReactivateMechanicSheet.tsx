import { useTranslation } from 'react-i18next';

import { useToast } from '../../../contexts/ToastContext';
import { useReactivateMechanicMutation } from '../../../hooks/mechanics/useMechanicMutations';
import { ConfirmSheet } from '../../ConfirmSheet';
import type { MechanicSheetProps } from './mechanicSheetProps';

export function ReactivateMechanicSheet({ mechanic: { id, name, balance }, onClose }: MechanicSheetProps) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const reactivateMutation = useReactivateMechanicMutation(id);

    async function reactivateMechanic() {
        await reactivateMutation.mutateAsync();
        showSuccess(t('mechanics.reactivate.success', { name }));
        onClose();
    }

    return (
        <ConfirmSheet
            title={t('mechanics.reactivate.title', { name })}
            message={t('mechanics.reactivate.message', { balance: t('common.points', { count: balance }) })}
            confirmLabel={t('mechanics.reactivate.submit')}
            onConfirm={reactivateMechanic}
            onClose={onClose}
        />
    );
}
