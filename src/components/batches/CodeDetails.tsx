import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Code } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { formatShortCode } from '../../utils/labelCode';
import { formatMechanicName } from '../../utils/mechanicName';
import { DetailRow } from '../DetailRow';
import { RowGroup } from '../RowGroup';
import { CodeStatusPill } from './CodeStatusPill';

interface CodeDetailsProps {
    code: Code;
    rowsBefore?: ReactNode;
    rowsAfter?: ReactNode;
    onOpenMechanic: (mechanicId: string) => void;
}

/** A card with the status of a code and, once it is claimed, by whom and when. */
export function CodeDetails({ code, rowsBefore, rowsAfter, onOpenMechanic }: CodeDetailsProps) {
    const { t } = useTranslation();
    const { formatDateTime } = useDateFormatter();
    const { shortCode, labelIndex, status, claimedBy, claimedAt } = code;

    return (
        <RowGroup>
            {rowsBefore}
            <DetailRow
                label={joinDetails(t('batches.labelNumber', { labelIndex }), formatShortCode(shortCode))}
                value={<CodeStatusPill status={status} />}
            />
            {claimedBy && (
                <DetailRow
                    label={t('batches.claimedBy')}
                    value={formatMechanicName(claimedBy.name, t)}
                    onPress={() => onOpenMechanic(claimedBy.id)}
                />
            )}
            {claimedAt && <DetailRow label={t('batches.claimedOn')} value={formatDateTime(claimedAt)} />}
            {rowsAfter}
        </RowGroup>
    );
}
