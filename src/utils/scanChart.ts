import type { DailyScanCount, DateRange } from '../services/schema.gen';

/** Beyond this count, a bar on a 360 dp screen is narrower than 3 dp. */
const MAX_BAR_COUNT = 62;
const DAYS_PER_WEEK = 7;

export const AXIS_SECTION_COUNT = 2;

export interface ScanBucket extends DateRange {
    dayCount: number;
    scanCount: number;
}

/** One bucket per day, or per 7 days when there are more than `MAX_BAR_COUNT`. Only the first bucket can be shorter. */
export function groupScanCounts(days: DailyScanCount[]): ScanBucket[] {
    const daysPerBucket = days.length > MAX_BAR_COUNT ? DAYS_PER_WEEK : 1;
    const buckets: ScanBucket[] = [];

    for (const [index, { date, scanCount }] of days.entries()) {
        const bucket = buckets.at(-1);
        if (bucket && (days.length - index) % daysPerBucket !== 0) {
            bucket.to = date;
            bucket.dayCount += 1;
            bucket.scanCount += scanCount;
        } else {
            buckets.push({ from: date, to: date, dayCount: 1, scanCount });
        }
    }
    return buckets;
}

/** The height of a bucket's bar. An average keeps a short bucket comparable with the others. */
export function getDailyAverage({ scanCount, dayCount }: ScanBucket): number {
    return scanCount / dayCount;
}

/** The distance between axis labels: a round whole number whose `AXIS_SECTION_COUNT` multiple reaches `maxValue`. */
export function getAxisStep(maxValue: number): number {
    const minStep = Math.max(1, Math.ceil(maxValue / AXIS_SECTION_COUNT));
    const magnitude = 10 ** (String(minStep).length - 1);
    const roundingUnit = Math.max(1, magnitude / 2);
    return Math.ceil(minStep / roundingUnit) * roundingUnit;
}
