import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useVoidBatchMutation } from '../../hooks/batches/useBatches';
import type { Batch } from '../../services/schema.gen';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';

export function VoidBatchSheet({ batch, onClose }: { batch: Batch; onClose: () => void }) {
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const voidMutation = useVoidBatchMutation(batch.id);

    async function voidBatch() {
        await voidMutation.mutateAsync();
        showSuccess(t('batches.voidBatch.done'));
        onClose();
    }

    return (
        <ConfirmSheet
            title={t('batches.voidBatch.title', { count: batch.unclaimedCount })}
            message={t('batches.voidBatch.message')}
            confirmLabel={t('batches.voidBatch.action')}
            isDestructive
            onConfirm={voidBatch}
            onClose={onClose}
        >
            {batch.claimedCount > 0 && (
                <Notice tone="neutral" message={t('batches.voidBatch.claimedNote', { count: batch.claimedCount })} />
            )}
        </ConfirmSheet>
    );
}
