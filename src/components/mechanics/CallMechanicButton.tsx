import { useTranslation } from 'react-i18next';

import { usePhoneCall } from '../../hooks/usePhoneCall';
import type { Mechanic } from '../../services/schema.gen';
import { IconButton } from '../IconButton';

export function CallMechanicButton({ mechanic: { name, mobile } }: { mechanic: Mechanic }) {
    const { t } = useTranslation();
    const callPhone = usePhoneCall();
    return (
        <IconButton
            icon="call-outline"
            variant="tinted"
            label={t('mechanics.call', { name })}
            onPress={() => callPhone(mobile)}
        />
    );
}
