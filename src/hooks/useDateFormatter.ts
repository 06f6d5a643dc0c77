import { useMemo } from 'react';

import { useLanguage } from '../contexts/LanguageContext';
import { createDateFormatter } from '../utils/dateFormatter';
import { useDistributorTimeZone } from './useDistributorQuery';

/** Formats dates in the app's language and the distributor's time zone. */
export function useDateFormatter() {
    const { language } = useLanguage();
    const timeZone = useDistributorTimeZone();
    return useMemo(() => createDateFormatter(language, timeZone), [language, timeZone]);
}
