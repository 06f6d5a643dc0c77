/** A calendar date without a time zone, as `YYYY-MM-DD`. `Date.parse` reads it as midnight UTC. */
export type LocalDate = string;

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Zero for equal dates, and negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
