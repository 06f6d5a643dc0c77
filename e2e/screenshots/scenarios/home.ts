import { mechanicUser } from '../../../dev/api/fixtures/accounts';
import { wallet } from '../../../dev/api/fixtures/ledger';
import { loseResponse, neverRespond } from '../../../dev/api/replies';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
    { name: 'active', account: 'active' },
    {
        name: 'recent-activity',
        account: 'active',
        usesFixtures: true,
        isTransient: true,
        run: (app) => app.scrollTo('history.claimForAmount')
    },
    { name: 'new', account: 'new' },
    { name: 'how-to-earn', account: 'new', isTransient: true, run: (app) => app.scrollTo('home.steps.redeem.title') },
    { name: 'suspended', account: 'suspended' },
    { name: 'offline', account: 'active', run: (app) => app.goOffline() },
    { name: 'loading', account: 'active', replies: { 'GET /wallet': neverRespond, 'GET /history': neverRespond } },
    { name: 'error', account: 'active', replies: { 'GET /wallet': loseResponse, 'GET /history': loseResponse } },
    {
        name: 'large-values',
        account: 'active',
        usesFixtures: true,
        replies: {
            'GET /me': { ...mechanicUser, name: 'Venkata Subrahmanyam Chandrasekhar Reddy' },
            'GET /wallet': {
                ...wallet,
                balance: 12_345_678,
                monthPoints: 123_456,
                streakMonths: 124,
                rank: 12_345,
                openClaimPoints: 250_000
            }
        }
    }
];
