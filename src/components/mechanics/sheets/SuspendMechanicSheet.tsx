import { useTranslation } from 'react-i18next';

import { useToast } from '../../../contexts/ToastContext';
import { useSuspendMechanicMutation } from '../../../hooks/mechanics/useMechanicMutations';
import { ReasonSheet } from '../../ReasonSheet';
import type { MechanicSheetProps } from './mechanicSheetProps';

export function SuspendMechanicSheet({ mechanic: { id, name }, onClose }: MechanicSheetProps) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const suspendMutation = useSuspendMechanicMutation(id);

    async function suspendMechanic(reason: string) {
        await suspendMutation.mutateAsync(reason);
        showSuccess(t('mechanics.suspend.success', { name }));
        onClose();
    }

    return (
        <ReasonSheet
            title={t('mechanics.suspend.title', { name })}
            message={t('mechanics.suspend.message')}
            placeholder={t('mechanics.suspend.placeholder')}
            hint={t('mechanics.reasonHint')}
            submitLabel={t('mechanics.suspend.submit')}
            isDestructive
            onSubmit={suspendMechanic}
            onClose={onClose}
        />
    );
}
