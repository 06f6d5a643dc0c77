import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Code } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { formatShortCode } from '../../utils/labelCode';
import { formatMechanicName } from '../../utils/mechanicName';
import { ListRow } from '../ListRow';
import { CodeStatusPill } from './CodeStatusPill';

export function CodeRow({ code, onPress }: { code: Code; onPress: () => void }) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormatter();
    const { shortCode, labelIndex, status, claimedBy, claimedAt } = code;

    return (
        <ListRow
            title={formatShortCode(shortCode)}
            subtitle={joinDetails(
                t('batches.labelNumber', { labelIndex }),
                claimedBy && formatMechanicName(claimedBy.name, t),
                claimedAt && formatDate(claimedAt)
            )}
            trailing={<CodeStatusPill status={status} />}
            onPress={onPress}
        />
    );
}
