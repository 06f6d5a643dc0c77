import { screen } from '@testing-library/react-native';

import { distributor } from '../../../../dev/api/fixtures/accounts';
import { claimHistory, emptyWallet, scanHistory, wallet } from '../../../../dev/api/fixtures/ledger';
import { loseResponse, replyWithPages } from '../../../../dev/api/replies';
import { pressButton } from '../../support/actions';
import { findHomeBalance } from '../../support/mechanicActions';
import { renderApp } from '../../support/renderApp';

it('shows the balance, month points, streak and rank', async () => {
    await renderApp();

    expect(await findHomeBalance('2,450')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month: 650')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 6 months')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank: #3')).toBeOnTheScreen();
});

it('shows the rupee value and the points in open claims under the balance', async () => {
    await renderApp({
        replies: {
            'GET /distributor': { ...distributor, paisePerPoint: 25 },
            'GET /wallet': { ...wallet, openClaimCount: 1, openClaimPoints: 500 }
        }
    });

    expect(await screen.findByText('Worth ₹612.50 · 500 points in open claims')).toBeOnTheScreen();
});

it('merges scans and claims into the five latest items', async () => {
    const [recentClaim, , ...oldClaims] = claimHistory;
    const itemsByType = { scans: scanHistory, claims: [recentClaim, ...oldClaims] };
    await renderApp({
        replies: { 'GET /history': ({ query }) => ({ items: itemsByType[query.type], nextCursor: null }) }
    });

    const changes = await screen.findAllByText(/^[+−][\d,]+$/);
    expect(changes.map(({ props }) => props.children)).toEqual(['+50', '+15', '+100', '−2,500', '+300']);
});

it('shows a new mechanic how to earn and how far the first redemption is', async () => {
    await renderApp({ replies: { 'GET /wallet': emptyWallet, 'GET /history': replyWithPages([]) } });

    expect(await screen.findByText('How to earn')).toBeOnTheScreen();
    expect(await screen.findByText('500 more points to redeem')).toBeOnTheScreen();
});

it('shows a suspended mechanic the reason and a call button', async () => {
    const app = await renderApp({ account: { status: 'suspended', suspendReason: 'Scanned unsold stock' } });
    await pressButton('Call distributor');

    expect(screen.getByText(/Reason: Scanned unsold stock/)).toBeOnTheScreen();
    expect(app.openedUrls).toEqual([`tel:${distributor.supportPhone}`]);
});

it('shows no figure for a wallet that failed to load, until Retry succeeds', async () => {
    const app = await renderApp({ replies: { 'GET /wallet': loseResponse } });
    await screen.findByText('Not loaded yet');
    expect(screen.queryByText('0')).toBeNull();

    app.api.resetReply('GET /wallet');
    await pressButton('Retry');

    expect(await findHomeBalance('2,450')).toBeOnTheScreen();
});
