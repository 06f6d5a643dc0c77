import { useTranslation } from 'react-i18next';

import { usePhoneCall } from '../../hooks/usePhoneCall';
import type { Mechanic } from '../../services/schema.gen';
import { IconButton } from '../IconButton';

interface CallMechanicButtonProps {
    mechanic: Mechanic;
    variant?: 'plain' | 'tinted';
}

export function CallMechanicButton({ mechanic: { name, mobile }, variant }: CallMechanicButtonProps) {
    const { t } = useTranslation();
    const callPhone = usePhoneCall();
    return (
        <IconButton
            icon="call-outline"
            variant={variant}
            label={t('mechanics.call', { name })}
            onPress={() => callPhone(mobile)}
        />
    );
}
