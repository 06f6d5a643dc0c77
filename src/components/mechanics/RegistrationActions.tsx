import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useApproveMechanicMutation } from '../../hooks/mechanics/useMechanicMutations';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import type { Mechanic, UserStatus } from '../../services/schema.gen';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';

interface RegistrationActionsProps {
    mechanic: Mechanic;
    isCompact?: boolean;
    /** The screen opens a `RejectMechanicSheet`, which must outlive these buttons. */
    onReject: () => void;
}

export function canBeApproved(status: UserStatus | undefined): boolean {
    return status === 'pending' || status === 'rejected';
}

export function RegistrationActions({ mechanic: { id, name, status }, isCompact, onReject }: RegistrationActionsProps) {
    const { t } = useTranslation();
    const { showSuccess, showError } = useToast();
    const describeError = useErrorDescriber();
    const approveMutation = useApproveMechanicMutation(id);

    const approval = useAsyncAction(() =>
        approveMutation.mutateAsync().then(
            () => showSuccess(t('mechanics.approved', { name })),
            (error) => showError(describeError(error))
        )
    );

    return (
        <EqualColumns>
            {status === 'pending' && (
                <Button
                    label={t('mechanics.reject.action')}
                    variant="secondary"
                    isCompact={isCompact}
                    onPress={onReject}
                />
            )}
            <Button
                label={t('mechanics.approve')}
                variant={status === 'pending' ? 'primary' : 'secondary'}
                isCompact={isCompact}
                isLoading={approval.isRunning}
                onPress={approval.runAction}
            />
        </EqualColumns>
    );
}
