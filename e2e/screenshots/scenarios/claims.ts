import { openClaim } from '../../../dev/api/fixtures/ledger';
import { loseResponse, neverRespond, replyWithError, replyWithPages } from '../../../dev/api/replies';
import type { AdminClaim } from '../../../src/services/schema.gen';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const account = 'admin';
const openClaims = pressInOrder('tabs.claims');
const openPayment = pressInOrder('tabs.claims', 'claims.pay.action');

const riskyClaim: AdminClaim = {
    ...openClaim,
    points: 1_234_567,
    amountPaise: 61_728_350,
    upiId: 'venkatasubrahmanyamreddy.motors@examplebank',
    mechanic: {
        ...openClaim.mechanic,
        name: 'Venkata Subrahmanyam Reddy',
        shopName: 'Sri Venkateswara Diesel Works',
        status: 'suspended'
    },
    openAlertCount: 12,
    hasRecentPinChange: true,
    hasRecentUpiChange: true
};

function replyWithClaims(...claims: AdminClaim[]) {
    return { 'GET /admin/claims': replyWithPages(claims) };
}

export const scenarios: Scenario[] = [
    ...['open', 'paid', 'rejected'].map((status) => ({
        name: status,
        account,
        run: pressInOrder('tabs.claims', `history.claimStatus.${status}`)
    })),
    { name: 'long-values', account, replies: replyWithClaims(riskyClaim), run: openClaims },
    { name: 'empty', account, replies: replyWithClaims(), run: openClaims },
    { name: 'loading', account, replies: { 'GET /admin/claims': neverRespond }, run: openClaims },
    { name: 'error', account, replies: { 'GET /admin/claims': loseResponse }, run: openClaims },
    { name: 'pay', account, replies: replyWithClaims(openClaim), run: openPayment },
    { name: 'pay-in-person', account, replies: replyWithClaims({ ...openClaim, upiId: undefined }), run: openPayment },
    { name: 'pay-warnings', account, replies: replyWithClaims(riskyClaim), run: openPayment },
    {
        name: 'pay-qr',
        account,
        replies: replyWithClaims(openClaim),
        run: pressInOrder('tabs.claims', 'claims.pay.action', 'claims.qr.show')
    },
    {
        name: 'pay-conflict',
        account,
        isTransient: true,
        replies: { 'POST /admin/claims/{id}/pay': replyWithError(409, 'state_conflict') },
        run: pressInOrder('tabs.claims', 'claims.pay.action', 'claims.pay.action')
    },
    ...Object.entries({ checking: neverRespond, unchecked: loseResponse }).map(([state, reply]) => ({
        name: `pay-${state}`,
        account,
        async run(app) {
            await openClaims(app);
            app.api.setReply('GET /admin/claims', reply);
            await app.press('claims.pay.action');
        }
    })),
    { name: 'reject', account, run: pressInOrder('tabs.claims', 'claims.reject.action') }
];
