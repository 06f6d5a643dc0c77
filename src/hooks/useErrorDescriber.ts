import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/apiError';
import { useDateFormatter } from './useDateFormatter';

/** Returns a function that words any failure for the user: its cause, and what to do next. */
export function useErrorDescriber(): (error: unknown) => string {
    const { t } = useTranslation();
    const { formatUpcomingTime } = useDateFormatter();

    return (error) => {
        if (!(error instanceof ApiError)) {
            return t('errors.unexpected');
        }
        if (error.isResultUnknown) {
            return t('errors.resultUnknown');
        }
        const { retryAt } = error.details;
        // The second key covers a code that a newer server added.
        return t([`errors.${error.code}`, 'errors.unexpected'], { time: retryAt ? formatUpcomingTime(retryAt) : '' });
    };
}
