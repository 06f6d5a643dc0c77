import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { BatchSummary, Code, LaterAttempt } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { formatShortCode } from '../../utils/labelCode';
import { formatMechanicName } from '../../utils/mechanicName';
import { CodeStatusPill } from '../batches/CodeStatusPill';
import { DetailRow } from '../DetailRow';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { ResultPanel } from './ResultPanel';

const appearances = {
    genuine: { tone: 'success', icon: 'shield-checkmark' },
    contested: { tone: 'warning', icon: 'copy' },
    voided: { tone: 'warning', icon: 'ban' }
} as const;

interface LabelResultProps {
    batch: BatchSummary;
    code: Code;
    laterAttempts: LaterAttempt[];
    onDismiss: () => void;
}

/** The result for a code that the distributor issued. */
export function LabelResult({ batch, code, laterAttempts, onDismiss }: LabelResultProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useDateFormatter();
    const { shortCode, labelIndex, status, claimedBy, claimedAt } = code;
    const outcome = getOutcome(code, laterAttempts);
    const openMechanic = (mechanicId: string) => navigation.navigate('MechanicDetail', { mechanicId });

    return (
        <ResultPanel
            {...appearances[outcome]}
            title={t(`verify.${outcome}.title`)}
            subtitle={batch.partName}
            onDismiss={onDismiss}
        >
            {outcome !== 'genuine' && <Notice tone="warning" message={t(`verify.${outcome}.message`)} />}
            <RowGroup>
                <DetailRow
                    label={t('batches.batch')}
                    value={batch.name}
                    onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
                />
                <DetailRow
                    label={joinDetails(t('batches.labelNumber', { labelIndex }), formatShortCode(shortCode))}
                    value={<CodeStatusPill status={status} />}
                />
                {claimedBy && (
                    <DetailRow
                        label={t('batches.claimedBy')}
                        value={formatMechanicName(claimedBy.name, t)}
                        onPress={() => openMechanic(claimedBy.id)}
                    />
                )}
                {claimedAt && <DetailRow label={t('batches.claimedOn')} value={formatDateTime(claimedAt)} />}
                {status !== 'unclaimed' && laterAttempts.length === 0 && (
                    <DetailRow label={t('verify.laterAttempts')} value={t('verify.none')} />
                )}
                {laterAttempts.map(({ mechanic, occurrenceCount, lastOccurredAt }) => (
                    <ListRow
                        key={mechanic.id}
                        title={formatMechanicName(mechanic.name, t)}
                        subtitle={joinDetails(
                            t('verify.attemptCount', { count: occurrenceCount }),
                            formatDateTime(lastOccurredAt)
                        )}
                        hasChevron
                        onPress={() => openMechanic(mechanic.id)}
                    />
                ))}
            </RowGroup>
        </ResultPanel>
    );
}

function getOutcome(code: Code, laterAttempts: LaterAttempt[]): keyof typeof appearances {
    if (code.status === 'voided') {
        return 'voided';
    }
    return laterAttempts.length > 0 ? 'contested' : 'genuine';
}
