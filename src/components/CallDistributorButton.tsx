import { useTranslation } from 'react-i18next';

import { useDistributorQuery } from '../hooks/useDistributorQuery';
import { usePhoneCall } from '../hooks/usePhoneCall';
import { Button } from './Button';

interface CallDistributorButtonProps {
    variant?: 'primary' | 'secondary' | 'onDark';
    isCompact?: boolean;
}

/** Renders nothing until the distributor has set a support phone. */
export function CallDistributorButton({ variant = 'secondary', isCompact }: CallDistributorButtonProps) {
    const { t } = useTranslation();
    const callPhone = usePhoneCall();
    const supportPhone = useDistributorQuery().data?.supportPhone;

    if (!supportPhone) {
        return null;
    }
    return (
        <Button
            label={t('common.callDistributor')}
            icon="call-outline"
            variant={variant}
            isCompact={isCompact}
            onPress={() => callPhone(supportPhone)}
        />
    );
}
