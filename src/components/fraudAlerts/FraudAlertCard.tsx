import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useDismissAlertMutation } from '../../hooks/fraudAlerts/useFraudAlerts';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import type { FraudAlert, FraudAlertType } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { FraudAlertDetails } from './FraudAlertDetails';
import { listSuspendableMechanics } from './suspendableMechanics';

const appearances: Record<FraudAlertType, { icon: IconName; tone: Tone }> = {
    repeat_claim: { icon: 'copy-outline', tone: 'danger' },
    unknown_code: { icon: 'help-outline', tone: 'warning' },
    voided_code: { icon: 'ban-outline', tone: 'danger' },
    rapid_scans: { icon: 'flash-outline', tone: 'warning' }
};

interface FraudAlertCardProps {
    alert: FraudAlert;
    /** The screen opens a `SuspendFromAlertSheet`, which must outlive this card. */
    onSuspend: (alert: FraudAlert) => void;
}

export function FraudAlertCard({ alert, onSuspend }: FraudAlertCardProps) {
    const { t } = useTranslation();
    const { formatDateTime } = useDateFormatter();
    const { showSuccess, showError } = useToast();
    const describeError = useErrorDescriber();
    const dismissMutation = useDismissAlertMutation(alert.id);
    const { type, status, occurrenceCount } = alert;

    function dismissAlert() {
        dismissMutation.mutateAsync().then(
            () => showSuccess(t('fraudAlerts.dismissed')),
            (error) => showError(describeError(error))
        );
    }

    return (
        <Card>
            <ListRow
                isFlush
                leading={<IconCircle {...appearances[type]} />}
                title={t(`fraudAlerts.type.${type}`)}
                subtitle={joinDetails(
                    formatDateTime(alert.lastOccurredAt),
                    t('fraudAlerts.occurrences', { count: occurrenceCount })
                )}
            />
            <Text variant="detail">{t(`fraudAlerts.explanation.${type}`)}</Text>
            <FraudAlertDetails alert={alert} />
            {status !== 'open' && (
                <View style={styles.status}>
                    <StatusPill tone="neutral" icon="checkmark" label={t(`fraudAlerts.status.${status}`)} />
                </View>
            )}
            {status === 'open' && (
                <EqualColumns>
                    <Button
                        label={t('fraudAlerts.dismiss')}
                        variant="secondary"
                        isCompact
                        isLoading={dismissMutation.isPending}
                        onPress={dismissAlert}
                    />
                    {listSuspendableMechanics(alert).length > 0 && (
                        <Button
                            label={t('fraudAlerts.suspend')}
                            accessibilityLabel={t('fraudAlerts.suspendMechanic')}
                            variant="dangerSecondary"
                            isCompact
                            onPress={() => onSuspend(alert)}
                        />
                    )}
                </EqualColumns>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row' }
});
