import { useLocales } from 'expo-localization';
import { createContext, useLayoutEffect, useMemo, type PropsWithChildren } from 'react';

import { useStoredPreference } from '../hooks/useStoredPreference';
import { i18n } from '../i18n/i18n';
import { findSupportedLanguage, supportedLanguages } from '../i18n/languages';
import type { Language } from '../services/schema.gen';
import { useRequiredContext } from './useRequiredContext';

interface LanguageSelection {
    language: Language;
    setLanguage: (language: Language) => void;
}

const LanguageContext = createContext<LanguageSelection | undefined>(undefined);

/** Follows the phone's language until the user selects one. */
export function LanguageProvider({ children }: PropsWithChildren) {
    const deviceLanguage = findSupportedLanguage(useLocales().map(({ languageCode }) => languageCode));
    const {
        isLoaded,
        value: language = deviceLanguage,
        setValue
    } = useStoredPreference('language', supportedLanguages);

    useLayoutEffect(() => {
        void i18n.changeLanguage(language);
    }, [language]);

    const selection = useMemo(() => ({ language, setLanguage: setValue }), [language, setValue]);
    return isLoaded ? <LanguageContext value={selection}>{children}</LanguageContext> : null;
}

export function useLanguage(): LanguageSelection {
    return useRequiredContext(LanguageContext, 'LanguageContext');
}
