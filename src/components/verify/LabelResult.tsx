import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { BatchSummary, Code, LaterAttempt } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { formatMechanicName } from '../../utils/mechanicName';
import { CodeDetails } from '../batches/CodeDetails';
import { DetailRow } from '../DetailRow';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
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
    const outcome = getOutcome(code, laterAttempts);
    const openMechanic = (mechanicId: string) => navigation.navigate('MechanicDetail', { mechanicId });

    const batchRow = (
        <DetailRow
            label={t('batches.batch')}
            value={batch.name}
            onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
        />
    );
    const attemptRows = laterAttempts.map(({ mechanic, occurrenceCount, lastOccurredAt }) => (
        <ListRow
            key={mechanic.id}
            title={formatMechanicName(mechanic.name, t)}
            subtitle={joinDetails(t('verify.attemptCount', { count: occurrenceCount }), formatDateTime(lastOccurredAt))}
            hasChevron
            onPress={() => openMechanic(mechanic.id)}
        />
    ));
    const noAttemptsRow = code.status !== 'unclaimed' && (
        <DetailRow label={t('verify.laterAttempts')} value={t('verify.none')} />
    );

    return (
        <ResultPanel
            {...appearances[outcome]}
            title={t(`verify.${outcome}.title`)}
            subtitle={batch.partName}
            onDismiss={onDismiss}
        >
            {outcome !== 'genuine' && <Notice tone="warning" message={t(`verify.${outcome}.message`)} />}
            <CodeDetails
                code={code}
                rowsBefore={batchRow}
                rowsAfter={attemptRows.length > 0 ? attemptRows : noAttemptsRow}
                onOpenMechanic={openMechanic}
            />
        </ResultPanel>
    );
}

function getOutcome(code: Code, laterAttempts: LaterAttempt[]): keyof typeof appearances {
    if (code.status === 'voided') {
        return 'voided';
    }
    return laterAttempts.length > 0 ? 'contested' : 'genuine';
}
