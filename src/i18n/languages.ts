import type { Language } from '../services/schema.gen';

export const DEFAULT_LANGUAGE = 'en';

/** Each `name` is in its own language, so that a reader finds it whatever the current one is. */
export const languages: Record<Language, { name: string; locale: string }> = {
    en: { name: 'English', locale: 'en-IN' },
    hi: { name: 'हिन्दी', locale: 'hi-IN' }
};

export const supportedLanguages = Object.keys(languages) as Language[];

/** `languageCodes` are the phone's languages in order of preference. */
export function findSupportedLanguage(languageCodes: (string | null)[]): Language {
    return languageCodes.find((code): code is Language => code !== null && code in languages) ?? DEFAULT_LANGUAGE;
}
