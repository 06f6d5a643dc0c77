import { resolvePeriod, setRangeBound } from '../../utils/reportPeriod';

describe('resolvePeriod', () => {
    it.each([
        ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
        ['last30Days', '2027-01-08', '2026-12-10', '2027-01-08'],
        ['last365Days', '2027-01-08', '2026-01-09', '2027-01-08'],
        ['thisMonth', '2027-03-01', '2027-03-01', '2027-03-01'],
        ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
        ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29']
    ] as const)('resolves %s on %s', (preset, today, from, to) => {
        expect(resolvePeriod(preset, today)).toEqual({ from, to });
    });
});

describe('setRangeBound', () => {
    const range = { from: '2026-06-10', to: '2026-06-20' };

    it('keeps the other bound of a valid range', () => {
        expect(setRangeBound(range, 'from', '2026-01-01')).toEqual({ from: '2026-01-01', to: '2026-06-20' });
    });

    it.each([
        ['from', '2026-07-01'],
        ['to', '2026-05-01']
    ] as const)('yields one day when `%s` passes the other bound', (bound, date) => {
        expect(setRangeBound(range, bound, date)).toEqual({ from: date, to: date });
    });

    it.each([
        ['from', '2024-01-01', { from: '2024-01-01', to: '2024-12-31' }],
        ['to', '2028-12-31', { from: '2028-01-01', to: '2028-12-31' }]
    ] as const)('limits the range to 366 days from the new `%s`', (bound, date, expected) => {
        expect(setRangeBound(range, bound, date)).toEqual(expected);
    });
});
