import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { formatMobile } from '../utils/formatters';

/** Returns a function that opens the dialler, or shows the number when that fails or is cancelled. */
export function usePhoneCall(): (phoneNumber: string) => void {
    const { t } = useTranslation();
    const { openUrl } = useDependencies();
    const { showError } = useToast();

    return (phoneNumber) => {
        openUrl(`tel:${phoneNumber}`).catch(() =>
            showError(t('common.callFailed', { phoneNumber: formatMobile(phoneNumber) }))
        );
    };
}
