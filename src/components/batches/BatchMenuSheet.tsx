import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Batch } from '../../services/schema.gen';
import { BottomSheet } from '../BottomSheet';
import { MenuRow } from '../MenuRow';
import { RowGroup } from '../RowGroup';

interface BatchMenuSheetProps {
    batch: Batch;
    onVoid: () => void;
    onClose: () => void;
}

export function BatchMenuSheet({ batch, onVoid, onClose }: BatchMenuSheetProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useDateFormatter();

    function openNewBatch() {
        onClose();
        navigation.navigate('NewBatch', { part: { id: batch.partId, name: batch.partName, sku: batch.partSku } });
    }

    return (
        <BottomSheet
            title={batch.name}
            message={t('batches.createdOn', { date: formatDate(batch.createdAt) })}
            onClose={onClose}
        >
            <RowGroup>
                <MenuRow
                    icon="add"
                    title={t('batches.newBatchOfPart')}
                    subtitle={batch.partName}
                    onPress={openNewBatch}
                />
                {batch.unclaimedCount > 0 && (
                    <MenuRow
                        icon="ban-outline"
                        tone="danger"
                        title={t('batches.voidBatch.action')}
                        subtitle={t('batches.voidBatch.detail')}
                        onPress={onVoid}
                    />
                )}
            </RowGroup>
        </BottomSheet>
    );
}
