import { addDays } from '../../utils/localDate';
import { MAX_REPORT_DAY_COUNT } from '../../utils/reportPeriod';
import { getAxisStep, getDailyAverage, groupScanCounts } from '../../utils/scanChart';

const allDayCounts = Array.from({ length: MAX_REPORT_DAY_COUNT }, (_, index) => index + 1);

function createDays(dayCount: number, scanCount = 1) {
    return Array.from({ length: dayCount }, (_, index) => ({ date: addDays('2026-01-01', index), scanCount }));
}

describe('groupScanCounts', () => {
    it('keeps one bucket per day up to 62 days', () => {
        expect(groupScanCounts(createDays(62))).toHaveLength(62);
    });

    it('yields at most 62 buckets for every range length', () => {
        const bucketCounts = allDayCounts.map((dayCount) => groupScanCounts(createDays(dayCount)).length);

        expect(Math.max(...bucketCounts)).toBe(62);
    });

    it('counts every scan once for every range length', () => {
        const totals = allDayCounts.map((dayCount) =>
            groupScanCounts(createDays(dayCount)).reduce((sum, { scanCount }) => sum + scanCount, 0)
        );

        expect(totals).toEqual(allDayCounts);
    });

    it('ends a long range with a full week', () => {
        const lastBucket = groupScanCounts(createDays(365)).at(-1);

        expect(lastBucket).toEqual({ from: '2026-12-25', to: '2026-12-31', dayCount: 7, scanCount: 7 });
    });

    it('gives a short first week the same height as a full week at the same rate', () => {
        const averages = groupScanCounts(createDays(365, 12)).map(getDailyAverage);

        expect(new Set(averages)).toEqual(new Set([12]));
    });
});

describe('getAxisStep', () => {
    it.each([
        [0.3, 1],
        [3, 2],
        [56, 30],
        [892, 450],
        [1000, 500],
        [2001, 1500]
    ])('covers %d with two steps of %d', (maxValue, expected) => {
        expect(getAxisStep(maxValue)).toBe(expected);
    });
});
