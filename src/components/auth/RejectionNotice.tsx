import { useTranslation } from 'react-i18next';

import { CallDistributorButton } from '../CallDistributorButton';
import { Notice } from '../Notice';

export function RejectionNotice({ reason }: { reason: string }) {
    const { t } = useTranslation();
    return (
        <Notice tone="danger" title={t('auth.rejectedTitle')} message={reason} isAnnounced>
            <CallDistributorButton isCompact />
        </Notice>
    );
}
