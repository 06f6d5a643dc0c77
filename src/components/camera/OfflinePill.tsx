import { useTranslation } from 'react-i18next';

import { StatusPill } from '../StatusPill';

/** The camera fills the screen, so it shows this in place of the offline banner. */
export function OfflinePill() {
    const { t } = useTranslation();
    return <StatusPill label={t('common.offline')} tone="warning" icon="cloud-offline-outline" />;
}
