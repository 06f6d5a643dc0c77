// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../services/schema.gen';
import { formatNumber } from '../utils/formatters';
import { en } from './en';
import { hi } from './hi';
import { DEFAULT_LANGUAGE } from './languages';
import type { Translation } from './translation';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

const resources: Record<Language, { translation: Translation<typeof en> }> = {
    en: { translation: en },
    hi: { translation: hi }
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources,
    lng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false }
});

i18n.services.formatter?.add('number', formatNumber);
