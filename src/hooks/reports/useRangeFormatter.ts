import type { DateRange } from '../../services/schema.gen';
import { useDateFormatter } from '../useDateFormatter';

/** Returns a function that formats a range as "2 Jan – 8 Jan", and a single day as "Fri, 8 Jan". */
export function useRangeFormatter(): (range: DateRange) => string {
    const { formatLocalDate } = useDateFormatter();
    return ({ from, to }) =>
        from === to ? formatLocalDate(from, { weekday: 'short' }) : `${formatLocalDate(from)} – ${formatLocalDate(to)}`;
}
