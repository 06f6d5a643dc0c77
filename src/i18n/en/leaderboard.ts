export const leaderboard = {
    periods: { month: 'This month', all: 'All time' },
    you: 'You',
    leading: 'You’re in the lead',
    pointsToNextRank_one: '{{count, number}} point to reach #{{rank, number}}',
    pointsToNextRank_other: '{{count, number}} points to reach #{{rank, number}}',
    unranked: 'Scan a part to get a rank',
    suspended: 'No rank while suspended',
    rules: 'The top 50 by points earned. In a tie, whoever got there first is ahead. Redeeming never lowers your rank.',
    emptyTitle: { month: 'No points this month yet', all: 'No points yet' },
    emptyMessage: 'The first mechanic to scan a part takes the top spot.'
} as const;
