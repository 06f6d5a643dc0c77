import { distributor, mechanicUser } from '../../../dev/api/fixtures/accounts';
import { openClaim, wallet } from '../../../dev/api/fixtures/ledger';
import { loseResponse, neverRespond, replyWithError } from '../../../dev/api/replies';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const largeValueReplies: Scenario['replies'] = {
    'GET /me': { ...mechanicUser, upiId: 'venkatasubrahmanyam.reddy1987@examplebank' },
    'GET /wallet': { ...wallet, balance: 12_345_678 },
    'GET /distributor': { ...distributor, minRedeem: 100_000, paisePerPoint: 25 }
};

const openRedeem = pressInOrder('home.redeem');
const openConfirmation = pressInOrder('home.redeem', 'redeem.submit');
const sendClaim = pressInOrder('home.redeem', 'redeem.submit', 'redeem.confirm');

export const scenarios: Scenario[] = [
    { name: 'form', account: 'active', run: pressInOrder('home.redeem', /1,000/) },
    { name: 'form-without-upi', account: 'active', usesFixtures: true, run: openRedeem },
    {
        name: 'form-large-values',
        account: 'active',
        usesFixtures: true,
        replies: largeValueReplies,
        run: pressInOrder('home.redeem', 'redeem.all')
    },
    {
        name: 'invalid-amount',
        account: 'active',
        async run(app) {
            await openRedeem(app);
            await app.fill('redeem.amount', '250');
            await app.press('redeem.title');
        }
    },
    { name: 'confirmation', account: 'active', run: openConfirmation },
    {
        name: 'confirmation-large-values',
        account: 'active',
        usesFixtures: true,
        replies: largeValueReplies,
        run: pressInOrder('home.redeem', 'redeem.all', 'redeem.submit')
    },
    { name: 'sent', account: 'active', replies: { 'POST /claims': openClaim }, run: sendClaim },
    { name: 'unconfirmed', account: 'active', replies: { 'POST /claims': loseResponse }, run: sendClaim },
    {
        name: 'refused',
        account: 'active',
        replies: { 'POST /claims': replyWithError(409, 'insufficient_balance') },
        run: sendClaim
    },
    {
        name: 'offline',
        account: 'active',
        async run(app) {
            await openConfirmation(app);
            await app.goOffline();
            await app.press('redeem.confirm');
        }
    },
    {
        name: 'below-minimum',
        account: 'active',
        replies: { 'GET /wallet': { ...wallet, balance: 320, openClaimCount: 1, openClaimPoints: 500 } },
        run: openRedeem
    },
    { name: 'suspended', account: 'suspended', run: openRedeem },
    { name: 'loading', account: 'active', replies: { 'GET /wallet': neverRespond }, run: openRedeem },
    { name: 'error', account: 'active', replies: { 'GET /wallet': loseResponse }, run: openRedeem }
];
