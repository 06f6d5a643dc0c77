import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useVoidCodeMutation } from '../../hooks/batches/useBatches';
import { hasErrorCode } from '../../services/apiError';
import type { Code } from '../../services/schema.gen';
import { formatShortCode } from '../../utils/labelCode';
import { ConfirmSheet } from '../ConfirmSheet';

interface VoidCodeSheetProps {
    code: Code;
    pointsEach: number;
    onClose: () => void;
}

export function VoidCodeSheet({ code: { id, shortCode, labelIndex }, pointsEach, onClose }: VoidCodeSheetProps) {
    const { t } = useTranslation();
    const { showSuccess, showError } = useToast();
    const voidMutation = useVoidCodeMutation(id);

    async function voidCode() {
        try {
            await voidMutation.mutateAsync();
            showSuccess(t('batches.voidCode.done', { labelIndex }));
        } catch (error) {
            if (!hasErrorCode(error, 'state_conflict')) {
                throw error;
            }
            showError(t('batches.voidCode.alreadyClaimed', { labelIndex }));
        }
        onClose();
    }

    return (
        <ConfirmSheet
            title={t('batches.voidCode.title', { shortCode: formatShortCode(shortCode) })}
            message={t('batches.voidCode.message', { labelIndex, points: t('common.points', { count: pointsEach }) })}
            confirmLabel={t('batches.voidCode.confirm')}
            isDestructive
            onConfirm={voidCode}
            onClose={onClose}
        />
    );
}
