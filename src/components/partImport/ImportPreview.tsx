import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { countChangedParts } from '../../hooks/parts/usePartImport';
import type { ImportAction, ImportResult } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { CountBreakdown } from '../batches/CountBreakdown';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';

const actionTones: Record<ImportAction, Tone> = { create: 'success', update: 'primary', unchanged: 'neutral' };

export function ImportPreview({ preview }: { preview: ImportResult }) {
    const { t } = useTranslation();
    const { createdCount, updatedCount, unchangedCount, previewRows } = preview;
    const changedCount = countChangedParts(preview);
    const omittedCount = changedCount + unchangedCount - previewRows.length;

    return (
        <>
            {changedCount === 0 && <Notice tone="success" message={t('parts.import.upToDate')} isAnnounced />}
            <Card>
                <CountBreakdown
                    segments={[
                        { label: t('parts.import.rowAction.create'), count: createdCount, color: 'success' },
                        { label: t('parts.import.rowAction.update'), count: updatedCount, color: 'primary' },
                        { label: t('parts.import.rowAction.unchanged'), count: unchangedCount, color: 'inputBorder' }
                    ]}
                />
            </Card>
            <SectionHeader title={t('parts.import.preview')} />
            <RowGroup>
                {previewRows.map(({ rowNumber, action, name, sku, barcode }) => (
                    <ListRow
                        key={rowNumber}
                        title={name}
                        subtitle={joinDetails(sku, barcode)}
                        trailing={
                            <StatusPill tone={actionTones[action]} label={t(`parts.import.rowAction.${action}`)} />
                        }
                    />
                ))}
            </RowGroup>
            {omittedCount > 0 && (
                <Text variant="detail" color="textMuted" align="center">
                    {t('parts.import.andMore', { omittedCount })}
                </Text>
            )}
        </>
    );
}
