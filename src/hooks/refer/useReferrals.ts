import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { fetchReferrals } from '../../services/referral.service';
import { usePagedQuery } from '../usePagedQuery';

export function useReferralsQuery() {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['referrals', 'list'],
        fetchPage: ({ cursor }) => fetchReferrals(api, { cursor })
    });
}

/** Every page carries the totals of all referrals, so the smallest page is enough. */
export function useReferralTotalsQuery() {
    const api = useApiClient();
    return useQuery({ queryKey: ['referrals', 'totals'], queryFn: () => fetchReferrals(api, { limit: 1 }) });
}
