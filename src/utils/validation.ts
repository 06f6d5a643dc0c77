import * as v from 'valibot';

import { i18n } from '../i18n/i18n';

export const PIN_LENGTH = 6;

/** The `maxLength` values of the schemas of the same names in server/openapi.yaml. */
export const maxLengths = { name: 100, partName: 120, sku: 64, barcode: 64, reason: 300, note: 300 } as const;

const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Hindi keyboards can type Devanagari digits into numeric fields. */
export function toLatinDigits(text: string): string {
    return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

export function extractDigits(text: string): string {
    return toLatinDigits(text).replace(/\D/g, '');
}

/** Reads "1,000" and " 1 000" as 1000. Returns undefined unless `text` is a whole number. */
export function parseWholeNumber(text: string): number | undefined {
    const digits = toLatinDigits(text).replace(/[\s,]/g, '');
    return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

/** Reads rupees such as "₹0.25" or "2" as paise, and empty text as 0. Refuses a comma: "0,50" is ambiguous. */
export function parsePaise(text: string): number | undefined {
    const match = /^₹?\s*(\d*)(?:\.(\d{0,2}))?$/.exec(toLatinDigits(text).trim());
    if (!match) {
        return undefined;
    }
    const [, rupees = '', fraction = ''] = match;
    return Number(rupees + fraction.padEnd(2, '0'));
}

// Each message is a function, so that it is translated when the error occurs.

export function createOptionalTextSchema(maxLength: number) {
    return v.pipe(
        v.string(),
        v.trim(),
        v.maxLength(maxLength, () => i18n.t('validation.maxLength', { maxLength }))
    );
}

export function createRequiredTextSchema(maxLength: number) {
    return v.pipe(
        createOptionalTextSchema(maxLength),
        v.nonEmpty(() => i18n.t('fieldErrors.required'))
    );
}

export function createWholeNumberSchema(min: number, max: number) {
    const getMessage = () => i18n.t('validation.wholeNumber', { min, max });
    return v.pipe(
        v.string(),
        v.transform(parseWholeNumber),
        v.number(getMessage),
        v.minValue(min, getMessage),
        v.maxValue(max, getMessage)
    );
}

/** Accepts spaces, dashes, parentheses and a +91, 91 or 0 prefix, and yields the ten digits. */
export const mobileSchema = v.pipe(
    v.string(),
    // Numbers copied from the contacts app are wrapped in the direction marks U+202A to U+202E.
    v.transform((text) => toLatinDigits(text).replace(/[\s()\u202A-\u202E-]/g, '')),
    v.regex(/^(\+?91|0)?\d{10}$/, () => i18n.t('validation.mobile')),
    v.transform((mobile) => mobile.slice(-10))
);

export const pinSchema = v.pipe(
    v.string(),
    v.length(PIN_LENGTH, () => i18n.t('validation.pin'))
);

/** Returns the output of `schema`, or undefined while `input` is invalid. */
export function parseIfValid<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output | undefined {
    const result = v.safeParse(schema, input);
    return result.success ? result.output : undefined;
}
