import { getCalendars } from 'expo-localization';

import { getDeviceTimeZone } from '../../utils/deviceTimeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it.each([
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['Asia/Dubai', 'Asia/Dubai'],
    [null, undefined]
])('returns the zone %s by its current name', (timeZone, expected) => {
    getCalendars.mockReturnValue([{ timeZone }]);

    expect(getDeviceTimeZone()).toBe(expected);
});
