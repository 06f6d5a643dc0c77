import { screen } from '@testing-library/react-native';

import { distributor } from '../../../../dev/api/fixtures/accounts';
import { wallet } from '../../../../dev/api/fixtures/ledger';
import { loseResponse, replyWithError } from '../../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { findHomeBalance, reviewClaim, submitClaim } from '../../support/mechanicActions';
import { renderApp } from '../../support/renderApp';

async function openRedeem(options = {}) {
    const app = await renderApp(options);
    await pressButton('Redeem');
    return app;
}

describe('the form', () => {
    it('shows the rupee value and the resulting balance of a preset', async () => {
        await openRedeem({
            account: { upiId: 'ravi@examplebank' },
            replies: { 'GET /distributor': { ...distributor, paisePerPoint: 50 } }
        });
        await pressControl('radio', '1,000');

        expect(await screen.findByText('Get ₹500 by UPI')).toBeOnTheScreen();
        expect(screen.getByText('1,450')).toBeOnTheScreen();
    });

    it('offers the multiples of the distributor’s minimum that the balance covers', async () => {
        await openRedeem({ replies: { 'GET /distributor': { ...distributor, minRedeem: 750 } } });

        expect(await screen.findAllByRole('radio')).toHaveLength(3);
        expect(screen.getAllByRole('radio', { name: /^(750|1,500|All)$/ })).toHaveLength(3);
    });

    it.each([
        ['499', 'The minimum is 500.'],
        ['2451', 'Your wallet has only 2,450.'],
        ['50.0', 'Enter a whole number of points.']
    ])('refuses the amount %s', async (amount, expectedMessage) => {
        await openRedeem();
        await fillField('Points to redeem', amount);
        await pressButton('Redeem points');

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    it('opens the UPI screen from the destination row', async () => {
        await openRedeem();
        await pressButton(/Add UPI/);

        expect(await screen.findByLabelText('Your UPI ID')).toBeOnTheScreen();
    });
});

describe('in place of the form', () => {
    it('shows how far a balance is below the minimum', async () => {
        await openRedeem({ replies: { 'GET /wallet': { ...wallet, balance: 499 } } });

        expect(await screen.findByText('Not enough points yet')).toBeOnTheScreen();
        expect(screen.getByText('1 more point to redeem')).toBeOnTheScreen();
    });

    it('explains a suspension', async () => {
        await openRedeem({ account: { status: 'suspended' } });

        expect(await screen.findByRole('heading', { name: 'Account suspended' })).toBeOnTheScreen();
    });

    it('offers Retry while the balance is unknown', async () => {
        const app = await openRedeem({ replies: { 'GET /wallet': loseResponse } });
        await screen.findByText('No connection');
        app.api.resetReply('GET /wallet');
        await pressButton('Retry');

        expect(await screen.findByText('At least 500, up to 2,450')).toBeOnTheScreen();
    });
});

describe('a claim', () => {
    it('is not sent when the confirmation is cancelled', async () => {
        const app = await renderApp();
        await reviewClaim('700');
        await pressButton('Cancel');

        expect(screen.getByLabelText('Points to redeem')).toHaveDisplayValue('700');
        expect(app.api.getRequests('POST /claims')).toEqual([]);
    });

    it('can take the whole balance', async () => {
        const app = await renderApp();
        await submitClaim('2,450');

        expect(await screen.findByText(/^2,450 points are held for this claim/)).toBeOnTheScreen();
        expect(app.api.getRequests('POST /claims').map(({ body }) => body)).toEqual([{ points: 2450 }]);
    });

    it('lowers the balance on Home before the wallet has been refetched', async () => {
        const app = await renderApp();
        await reviewClaim('500');
        app.api.setReply('GET /wallet', loseResponse);
        await pressButton('Send claim');
        await pressButton('Done');

        expect(await findHomeBalance('1,950')).toBeOnTheScreen();
    });

    it('keeps its amount after failing offline', async () => {
        const app = await renderApp();
        await reviewClaim('700');
        await app.setOnline(false);
        await pressButton('Send claim');
        await screen.findByText(/wasn’t sent, and no points were taken/);
        await pressButton('Back to Redeem');

        expect(await screen.findByLabelText('Points to redeem')).toHaveDisplayValue('700');
    });

    it('returns to the new limits after the minimum was raised', async () => {
        const refusal = replyWithError(400, 'validation_failed', { fieldErrors: { points: 'below_minimum' } });
        const app = await renderApp({ replies: { 'POST /claims': refusal } });
        await reviewClaim('500');
        app.api.setReply('GET /distributor', { ...distributor, minRedeem: 800 });
        await pressButton('Send claim');
        await screen.findByText('Your distributor has raised the minimum. No points were taken.');
        await pressButton('Back to Redeem');

        expect(await screen.findByText('At least 800, up to 2,450')).toBeOnTheScreen();
    });
});

describe('an unconfirmed claim', () => {
    it('is retried with its key, also after the refreshed balance has dropped below the minimum', async () => {
        const app = await renderApp({ replies: { 'GET /wallet': { ...wallet, balance: 600 } } });
        await reviewClaim('500');
        app.api.queueReply('POST /claims', loseResponse);
        app.api.setReply('GET /wallet', { ...wallet, balance: 100 });
        await pressButton('Send claim');
        await screen.findByLabelText('Wallet balance: 100 points', { includeHiddenElements: true });
        await pressButton('Retry');
        await screen.findByText('Claim sent');

        const [firstRequest, secondRequest] = app.api.getRequests('POST /claims');
        expect(secondRequest).toEqual(firstRequest);
    });

    it('stays unconfirmed when its retry finds the phone offline', async () => {
        const app = await renderApp({ replies: { 'POST /claims': loseResponse } });
        await submitClaim('500');
        await screen.findByText('Not confirmed yet');
        await app.setOnline(false);
        await pressButton('Retry');

        expect(await screen.findByRole('button', { name: 'Check my claims', disabled: false })).toBeOnTheScreen();
    });

    it('can be looked up in the claims list', async () => {
        await renderApp({ replies: { 'POST /claims': loseResponse } });
        await submitClaim('500');
        await pressButton('Check my claims');

        expect(await screen.findByRole('tab', { name: 'Claims' })).toBeSelected();
    });
});
