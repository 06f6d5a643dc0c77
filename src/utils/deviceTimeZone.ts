import { getCalendars } from 'expo-localization';

/** Some phones report these zones by their former IANA names. */
const CURRENT_NAMES: Record<string, string> = { 'Asia/Calcutta': 'Asia/Kolkata', 'Asia/Katmandu': 'Asia/Kathmandu' };

export function getDeviceTimeZone(): string | undefined {
    const [{ timeZone }] = getCalendars();
    return timeZone ? (CURRENT_NAMES[timeZone] ?? timeZone) : undefined;
}
