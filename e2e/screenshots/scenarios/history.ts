import { claimHistory, scanHistory } from '../../../dev/api/fixtures/ledger';
import { neverRespond, replyWithError } from '../../../dev/api/replies';
import type { HistoryItem, HistoryType } from '../../../src/services/schema.gen';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const [scan, , referral, adjustment] = scanHistory;
const largeValueItems = [
    { ...scan, points: 1000, partName: 'Front suspension lower control arm with ball joint and bushes' },
    {
        ...adjustment,
        createdAt: scan.createdAt,
        points: -125_000,
        reason: 'Labels scanned from unsold stock in the warehouse on 2 January'
    },
    { ...referral, referredName: 'Venkata Subrahmanyam Reddy' }
];

const openHistory = pressInOrder('tabs.history');
const openClaims = pressInOrder('tabs.history', 'history.types.claims');

function createHistoryReplies(type: HistoryType, items: HistoryItem[]): Scenario['replies'] {
    return { 'GET /history': ({ query }) => ({ items: query.type === type ? items : [], nextCursor: null }) };
}

export const scenarios: Scenario[] = [
    { name: 'scans', account: 'active', run: openHistory },
    { name: 'claims', account: 'active', run: openClaims },
    {
        name: 'settled-claims',
        account: 'active',
        replies: createHistoryReplies('claims', claimHistory.slice(2)),
        run: openClaims
    },
    {
        name: 'large-values',
        account: 'active',
        replies: createHistoryReplies('scans', largeValueItems),
        run: openHistory
    },
    { name: 'no-scans', account: 'new', run: openHistory },
    { name: 'no-claims', account: 'new', run: openClaims },
    { name: 'loading', account: 'active', replies: { 'GET /history': neverRespond }, run: openHistory },
    {
        name: 'error',
        account: 'active',
        replies: { 'GET /history': replyWithError(500, 'internal_error') },
        run: openHistory
    },
    { name: 'offline', account: 'active', run: (app) => openHistory(app).then(app.goOffline) }
];
