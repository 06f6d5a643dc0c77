import { createDateFormatter } from '../../utils/dateFormatter';

const formatter = createDateFormatter('en', 'Asia/Kolkata');

function normalizeSpaces(text) {
    return text.replace(/\s/g, ' ');
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:30:00+05:30') }));
afterEach(() => jest.useRealTimers());

it.each([
    ['2027-01-08T00:10:00+05:30', 'Today'],
    ['2027-01-07T23:50:00+05:30', 'Yesterday'],
    ['2027-01-06T12:00:00+05:30', 'Wed, 6 Jan']
])('names the day of %s in the distributor’s time zone', (timestamp, expected) => {
    expect(normalizeSpaces(formatter.formatDay(timestamp))).toBe(expected);
});

it('adds the year to a date of another year', () => {
    expect(normalizeSpaces(formatter.formatDate('2026-12-31T23:50:00+05:30'))).toBe('31 Dec 2026');
});

it('formats a local date without shifting it in a zone behind UTC', () => {
    expect(normalizeSpaces(createDateFormatter('en', 'America/Los_Angeles').formatLocalDate('2027-01-05'))).toBe(
        '5 Jan'
    );
});

it('rounds an upcoming time up to the minute', () => {
    expect(normalizeSpaces(formatter.formatUpcomingTime('2027-01-08T09:44:10+05:30'))).toBe('9:45 am');
});

it('adds the date to an upcoming time on a later day', () => {
    expect(normalizeSpaces(formatter.formatUpcomingTime('2027-01-09T09:00:00+05:30'))).toBe('9 Jan, 9:00 am');
});

it.each([
    ['2027-01-08T09:31:00+05:30', 'just now'],
    ['2027-01-08T09:18:00+05:30', '12 min ago'],
    ['2027-01-08T08:00:00+05:30', '1 hour ago'],
    ['2027-01-06T08:00:00+05:30', '2 days ago']
])('formats the age of %s', (timestamp, expected) => {
    expect(normalizeSpaces(formatter.formatAge(timestamp))).toBe(expected);
});

it('formats dates in Hindi', () => {
    expect(
        normalizeSpaces(createDateFormatter('hi', 'Asia/Kolkata').formatLocalDate('2027-01-05', { month: 'long' }))
    ).toBe('5 जनवरी');
});

it('puts no breaking space inside a date', () => {
    expect(formatter.formatDate('2026-12-21T12:00:00+05:30')).not.toContain(' ');
});
