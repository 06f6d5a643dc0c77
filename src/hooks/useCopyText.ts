import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';

/** Returns a function that copies text to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
    const { t } = useTranslation();
    const { copyText } = useDependencies();
    const { showSuccess, showError } = useToast();

    return (text) => {
        copyText(text).then(
            () => showSuccess(t('common.copied')),
            () => showError(t('errors.unexpected'))
        );
    };
}
