import { mechanicUser } from '../../../dev/api/fixtures/accounts';
import { createId } from '../../../dev/api/fixtures/values';
import { loseResponse, neverRespond } from '../../../dev/api/replies';
import type { Reply } from '../../../dev/api/routes';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const ENTRY_GROUP = 20;
const names = ['Venkata Subrahmanyam Reddy', 'सुरेश पाटील', 'Mohammed Abdul Rahman Ansari'];
const largeValueEntries = Array.from({ length: 50 }, (_, index) => ({
    rank: index + 1,
    userId: createId(ENTRY_GROUP, index),
    name: names[index % names.length],
    city: 'Chhatrapati Sambhajinagar',
    points: 12_345_678 - index * 100_000
}));
const ownEntry = { rank: 1, userId: mechanicUser.id, name: mechanicUser.name, points: 21_050 };

const openLeaderboard = pressInOrder('tabs.leaderboard');

function createScenario(name: string, reply: Reply<'GET /leaderboard'>): Scenario {
    return {
        name,
        account: 'active',
        usesFixtures: true,
        replies: { 'GET /leaderboard': reply },
        run: openLeaderboard
    };
}

export const scenarios: Scenario[] = [
    { name: 'this-month', account: 'active', run: openLeaderboard },
    { name: 'all-time', account: 'active', run: pressInOrder('tabs.leaderboard', 'leaderboard.periods.all') },
    { name: 'unranked', account: 'new', run: openLeaderboard },
    { name: 'offline', account: 'active', run: (app) => openLeaderboard(app).then(app.goOffline) },
    createScenario('pinned-large-values', {
        items: largeValueEntries,
        currentUserEntry: { ...ownEntry, rank: 1264, pointsToNextRank: 16 }
    }),
    createScenario('only-entry', { items: [ownEntry], currentUserEntry: ownEntry }),
    createScenario('empty', { items: [], currentUserEntry: null }),
    createScenario('loading', neverRespond),
    createScenario('error', loseResponse)
];
