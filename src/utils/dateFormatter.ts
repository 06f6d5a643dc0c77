import { i18n } from '../i18n/i18n';
import { languages } from '../i18n/languages';
import type { Language } from '../services/schema.gen';
import { countDaysBetween, type LocalDate } from './localDate';

/** An RFC 3339 string, or milliseconds since the epoch. */
type Timestamp = string | number;

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

// Constructing a DateTimeFormat costs about a millisecond on Hermes, and every list row formats a date.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const cacheKey = JSON.stringify([locale, options]);
    const format = formatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
    formatCache.set(cacheKey, format);
    return format;
}

/** Keeps a date or an age on one line when the text around it wraps. */
function preventLineBreaks(text: string): string {
    return text.replace(/ /g, '\u00A0');
}

/** An undefined `timeZone` selects the phone's. */
export function createDateFormatter(language: Language, timeZone: string | undefined) {
    const t = i18n.getFixedT(language);
    const { locale } = languages[language];

    function formatTimestamp(timestamp: Timestamp, options: Intl.DateTimeFormatOptions): string {
        return preventLineBreaks(getDateTimeFormat(locale, { timeZone, ...options }).format(new Date(timestamp)));
    }

    function toLocalDate(timestamp: Timestamp): LocalDate {
        const format = getDateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
        const [month, day, year] = format.format(new Date(timestamp)).split('/');
        return `${year}-${month}-${day}`;
    }

    function getToday(): LocalDate {
        return toLocalDate(Date.now());
    }

    /** "8 Jan", with the year unless it is the current one. `options` adds or overrides fields. */
    function formatLocalDate(date: LocalDate, options?: Intl.DateTimeFormatOptions): string {
        const year = date.slice(0, 4) === getToday().slice(0, 4) ? undefined : 'numeric';
        return formatTimestamp(date, { timeZone: 'UTC', day: 'numeric', month: 'short', year, ...options });
    }

    /** "8 Jan" */
    function formatDate(timestamp: Timestamp): string {
        return formatLocalDate(toLocalDate(timestamp));
    }

    /** "9:12 am" */
    function formatTime(timestamp: Timestamp): string {
        return formatTimestamp(timestamp, { hour: 'numeric', minute: '2-digit' });
    }

    function getRelativeDayName(timestamp: Timestamp): string | undefined {
        const elapsedDayCount = countDaysBetween(toLocalDate(timestamp), getToday());
        return [t('time.today'), t('time.yesterday')][elapsedDayCount];
    }

    /** "Today", "Yesterday" or "Wed, 6 Jan" */
    function formatDay(timestamp: Timestamp): string {
        return getRelativeDayName(timestamp) ?? formatLocalDate(toLocalDate(timestamp), { weekday: 'short' });
    }

    /** "Today, 9:12 am" or "6 Jan, 9:12 am" */
    function formatDateTime(timestamp: Timestamp): string {
        return `${getRelativeDayName(timestamp) ?? formatDate(timestamp)}, ${formatTime(timestamp)}`;
    }

    /** "9:12 am" today, otherwise "9 Jan, 9:12 am". Rounded up, so that a lock has ended at the displayed minute. */
    function formatUpcomingTime(timestamp: Timestamp): string {
        const roundedTime = Math.ceil(new Date(timestamp).getTime() / MINUTE_MS) * MINUTE_MS;
        return toLocalDate(roundedTime) === getToday() ? formatTime(roundedTime) : formatDateTime(roundedTime);
    }

    /** "just now", "12 min ago", "3 hours ago" or "2 days ago" */
    function formatAge(timestamp: Timestamp, now = Date.now()): string {
        const minuteCount = Math.floor((now - new Date(timestamp).getTime()) / MINUTE_MS);
        const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
        const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
        if (dayCount > 0) {
            return preventLineBreaks(t('time.daysAgo', { count: dayCount }));
        }
        if (hourCount > 0) {
            return preventLineBreaks(t('time.hoursAgo', { count: hourCount }));
        }
        return preventLineBreaks(minuteCount > 0 ? t('time.minutesAgo', { count: minuteCount }) : t('time.justNow'));
    }

    return {
        getToday,
        toLocalDate,
        formatLocalDate,
        formatDate,
        formatTime,
        formatDay,
        formatDateTime,
        formatUpcomingTime,
        formatAge
    };
}
