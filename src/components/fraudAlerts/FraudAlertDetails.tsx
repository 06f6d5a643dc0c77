import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { FraudAlert, MechanicSummary } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { formatShortCode } from '../../utils/labelCode';
import { formatMechanicName } from '../../utils/mechanicName';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

/** The mechanics and the code of an alert, each linked to its detail screen. */
export function FraudAlertDetails({ alert }: { alert: FraudAlert }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useDateFormatter();
    const { mechanic, firstClaimant, code, payload } = alert;

    function renderMechanic({ id, name, status }: MechanicSummary, detail: string | undefined) {
        return (
            <ListRow
                leading={<Icon name="person-outline" color="textMuted" />}
                title={formatMechanicName(name, t)}
                subtitle={joinDetails(detail, status === 'suspended' && t('fraudAlerts.isSuspended'))}
                hasChevron
                onPress={() => navigation.navigate('MechanicDetail', { mechanicId: id })}
            />
        );
    }

    return (
        <RowGroup>
            {firstClaimant &&
                renderMechanic(
                    firstClaimant,
                    joinDetails(t('fraudAlerts.scannedFirst'), code?.claimedAt && formatDate(code.claimedAt))
                )}
            {renderMechanic(mechanic, firstClaimant ? t('fraudAlerts.scannedLater') : mechanic.shopName)}
            {code && (
                <ListRow
                    leading={<Icon name="qr-code-outline" color="textMuted" />}
                    title={formatShortCode(code.shortCode)}
                    subtitle={code.partName}
                    hasChevron
                    onPress={() => navigation.navigate('BatchDetail', { batchId: code.batchId })}
                />
            )}
            {payload ? (
                <ListRow
                    leading={<Icon name="qr-code-outline" color="textMuted" />}
                    title={t('fraudAlerts.lastPayload')}
                    subtitle={payload}
                />
            ) : null}
        </RowGroup>
    );
}
