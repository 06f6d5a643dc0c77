import { readData, type ApiClient } from './apiClient';
import type { LeaderboardPeriod } from './schema.gen';

export function fetchLeaderboard(api: ApiClient, period: LeaderboardPeriod) {
    return readData(api.GET('/leaderboard', { params: { query: { period } } }));
}
