import { formatNumber, joinDetails } from './formatters';

/** "Open · 7", or the label alone while the count is zero or unknown. */
export function formatCountLabel(label: string, count: number | undefined): string {
    return count ? joinDetails(label, formatNumber(count)) : label;
}
