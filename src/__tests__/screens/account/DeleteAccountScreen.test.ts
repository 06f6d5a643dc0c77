import { screen } from '@testing-library/react-native';

import { distributor } from '../../../../dev/api/fixtures/accounts';
import { emptyWallet } from '../../../../dev/api/fixtures/ledger';
import { loseResponse } from '../../../../dev/api/replies';
import { pressButton, pressControl } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function renderDeleteAccount(replies) {
    await renderApp({ replies });
    await pressControl('tab', 'Profile');
    await pressButton('Delete account');
}

it('states the forfeited points and their value', async () => {
    await renderDeleteAccount({
        'GET /wallet': { ...emptyWallet, balance: 2450 },
        'GET /distributor': { ...distributor, paisePerPoint: 50 }
    });

    expect(await screen.findByText('You will lose 2,450 points, worth ₹1,225')).toBeVisible();
});

it('offers no deletion while the balance is unknown', async () => {
    await renderDeleteAccount({ 'GET /wallet': loseResponse });

    expect(await screen.findByRole('heading', { name: 'No connection' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});
