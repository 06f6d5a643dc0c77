import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Mechanic } from '../../services/schema.gen';
import { formatMechanicName } from '../../utils/mechanicName';
import { DetailRow } from '../DetailRow';
import { RowGroup } from '../RowGroup';
import { MechanicStatusPill } from './MechanicStatusPill';

export function MechanicFacts({ mechanic }: { mechanic: Mechanic }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useDateFormatter();
    const { status, createdAt, referrer, referralCode, upiId } = mechanic;

    return (
        <RowGroup>
            <DetailRow label={t('mechanics.facts.status')} value={<MechanicStatusPill status={status} />} />
            <DetailRow label={t('mechanics.facts.registered')} value={formatDateTime(createdAt)} />
            {referrer && (
                <DetailRow
                    label={t('mechanics.facts.referrer')}
                    value={formatMechanicName(referrer.name, t)}
                    onPress={() => navigation.navigate('MechanicDetail', { mechanicId: referrer.id })}
                />
            )}
            {status === 'active' && <DetailRow label={t('mechanics.facts.referralCode')} value={referralCode} />}
            {upiId ? <DetailRow label={t('claims.upiId')} value={upiId} /> : null}
        </RowGroup>
    );
}
