import { en } from '../../i18n/en';
import { hi } from '../../i18n/hi';
import { i18n } from '../../i18n/i18n';
import { findSupportedLanguage } from '../../i18n/languages';

/** Maps each key to the sorted names of its placeholders. A singular form may spell out `count`. */
function listPlaceholders(texts) {
    return Object.fromEntries(
        Object.entries(texts).map(([key, value]) => {
            if (typeof value !== 'string') {
                return [key, listPlaceholders(value)];
            }
            const names = new Set(value.match(/(?<=\{\{)\w+/g));
            return [key, [...names].filter((name) => !(name === 'count' && key.endsWith('_one'))).sort()];
        })
    );
}

it('uses the same placeholders in Hindi as in English', () => {
    expect(listPlaceholders(hi)).toEqual(listPlaceholders(en));
});

it.each([
    [1, '1 point'],
    [150000, '1,50,000 points']
])('pluralises and groups a count of %i', (count, expected) => {
    expect(i18n.t('common.points', { count })).toBe(expected);
});

it('inserts a user’s text literally', () => {
    const name = '<b>$t(common.back) {{name}} $&';

    expect(i18n.t('fraudAlerts.suspendTitle', { name })).toBe(`Suspend ${name}?`);
});

it.each([
    [['mr', 'hi', 'en'], 'hi'],
    [['ta', null], 'en']
])('selects the first supported language of %j', (languageCodes, expected) => {
    expect(findSupportedLanguage(languageCodes)).toBe(expected);
});
