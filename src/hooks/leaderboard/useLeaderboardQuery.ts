import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { fetchLeaderboard } from '../../services/leaderboard.service';
import type { LeaderboardPeriod } from '../../services/schema.gen';

export function useLeaderboardQuery(period: LeaderboardPeriod) {
    const api = useApiClient();
    return useQuery({
        queryKey: ['leaderboard', period],
        queryFn: () => fetchLeaderboard(api, period),
        subscribed: useIsFocused()
    });
}
