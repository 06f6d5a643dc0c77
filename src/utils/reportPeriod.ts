import type { DateRange } from '../services/schema.gen';
import { addDays, type LocalDate } from './localDate';

export const MAX_REPORT_DAY_COUNT = 366;

export const reportPresets = ['last7Days', 'last30Days', 'last365Days', 'thisMonth', 'lastMonth'] as const;

export type ReportPreset = (typeof reportPresets)[number];

/** A preset follows the current date; a `DateRange` is fixed. */
export type ReportPeriod = ReportPreset | DateRange;

export function isPreset(period: ReportPeriod): period is ReportPreset {
    return typeof period === 'string';
}

export function resolvePeriod(period: ReportPeriod, today: LocalDate): DateRange {
    const lastMonthEnd = addDays(getMonthStart(today), -1);
    const presetRanges: Record<ReportPreset, DateRange> = {
        last7Days: { from: addDays(today, -6), to: today },
        last30Days: { from: addDays(today, -29), to: today },
        last365Days: { from: addDays(today, -364), to: today },
        thisMonth: { from: getMonthStart(today), to: today },
        lastMonth: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd }
    };
    return isPreset(period) ? presetRanges[period] : period;
}

/** Sets one bound, and moves the other as little as keeps the range at 1 to `MAX_REPORT_DAY_COUNT` days. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: LocalDate): DateRange {
    const maxDistance = MAX_REPORT_DAY_COUNT - 1;
    if (bound === 'from') {
        return { from: date, to: clampDate(range.to, date, addDays(date, maxDistance)) };
    }
    return { from: clampDate(range.from, addDays(date, -maxDistance), date), to: date };
}

function getMonthStart(date: LocalDate): LocalDate {
    return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

function clampDate(date: LocalDate, min: LocalDate, max: LocalDate): LocalDate {
    if (date < min) {
        return min;
    }
    return date > max ? max : date;
}
