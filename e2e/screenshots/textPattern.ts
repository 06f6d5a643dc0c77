import { i18n } from '../../src/i18n/i18n';
import type { Language } from '../../src/services/schema.gen';

/** A translation key, or a pattern for text that is not translated, such as a name. */
export type TextSelector = string | RegExp;

const PLURAL_SUFFIXES = ['', '_one', '_other'];

function convertTemplate(template: string): string {
    return template
        .split(/\{\{.*?\}\}/)
        .map((literal) => literal.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&'))
        .join('.+');
}

/** A key matches each of its plural forms, with any value in place of a placeholder. */
export function createTextPattern(selector: TextSelector, language: Language): RegExp {
    if (selector instanceof RegExp) {
        return selector;
    }
    const templates = PLURAL_SUFFIXES.map((suffix) =>
        i18n.getResource(language, 'translation', selector + suffix)
    ).filter((template) => typeof template === 'string');
    if (templates.length === 0) {
        throw new Error(`translation key "${selector}" does not exist in language "${language}"`);
    }
    return new RegExp(templates.map(convertTemplate).join('|'));
}
