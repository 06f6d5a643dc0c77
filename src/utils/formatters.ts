/** Both languages group digits the Indian way (12,34,567) and write them in Latin digits. */
const NUMBER_LOCALE = 'en-IN';
const MINUS_SIGN = '−';

export const PAISE_PER_RUPEE = 100;

const integerFormat = new Intl.NumberFormat(NUMBER_LOCALE);
const twoDecimalFormat = new Intl.NumberFormat(NUMBER_LOCALE, { minimumFractionDigits: 2 });

export function formatNumber(value: number): string {
    return integerFormat.format(value);
}

export function formatSignedNumber(value: number): string {
    return `${value < 0 ? MINUS_SIGN : '+'}${formatNumber(Math.abs(value))}`;
}

/** Whole amounts have no decimals: ₹1,250 and ₹12.50. */
export function formatRupees(paise: number): string {
    const numberFormat = paise % PAISE_PER_RUPEE === 0 ? integerFormat : twoDecimalFormat;
    return `₹${numberFormat.format(paise / PAISE_PER_RUPEE)}`;
}

/** Splits a ten-digit number into two groups of five that stay on one line, and returns any other number unchanged. */
export function formatMobile(mobile: string): string {
    return mobile.replace(/^(\d{5})(\d{5})$/, '$1\u00A0$2');
}

/** Joins the parts of a subtitle that are present. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
    return details.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
    const words = name.trim().split(/\s+/);
    const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
    return outerWords
        .map((word = '') => Array.from(word)[0])
        .join('')
        .toUpperCase();
}
