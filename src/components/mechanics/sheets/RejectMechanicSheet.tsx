import { useTranslation } from 'react-i18next';

import { useToast } from '../../../contexts/ToastContext';
import { useRejectMechanicMutation } from '../../../hooks/mechanics/useMechanicMutations';
import { ReasonSheet } from '../../ReasonSheet';
import type { MechanicSheetProps } from './mechanicSheetProps';

export function RejectMechanicSheet({ mechanic: { id, name }, onClose }: MechanicSheetProps) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const rejectMutation = useRejectMechanicMutation(id);

    async function rejectMechanic(reason: string) {
        await rejectMutation.mutateAsync(reason);
        showSuccess(t('mechanics.reject.success', { name }));
        onClose();
    }

    return (
        <ReasonSheet
            title={t('mechanics.reject.title', { name })}
            message={t('mechanics.reject.message')}
            placeholder={t('mechanics.reject.placeholder')}
            hint={t('mechanics.reasonHint')}
            isRequired
            submitLabel={t('mechanics.reject.submit')}
            isDestructive
            onSubmit={rejectMechanic}
            onClose={onClose}
        />
    );
}
