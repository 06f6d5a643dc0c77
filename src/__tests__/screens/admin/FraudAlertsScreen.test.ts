import { screen } from '@testing-library/react-native';

import { activeMechanic } from '../../../../dev/api/fixtures/accounts';
import { repeatClaimAlert } from '../../../../dev/api/fixtures/alerts';
import { replyWithError, replyWithPages } from '../../../../dev/api/replies';
import { pressButton, pressControl } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function renderAlerts(alerts = [repeatClaimAlert]) {
    const app = await renderApp({ role: 'admin', replies: { 'GET /admin/fraud-alerts': replyWithPages(alerts) } });
    await pressControl('tab', 'More');
    await pressButton(/^Fraud alerts/);
    return app;
}

it('shows both mechanics of a repeat claim', async () => {
    await renderAlerts();

    expect(await screen.findByRole('button', { name: 'Ravi Kumar' })).toHaveTextContent(/Got the points/);
    expect(screen.getByRole('button', { name: 'Farhan Ali' })).toHaveTextContent(/Scanned later/);
});

it('filters by type on the server', async () => {
    const app = await renderAlerts([]);

    await pressControl('radio', 'Rapid scans');
    await screen.findByText('No alerts of this type');

    expect(app.api.getRequests('GET /admin/fraud-alerts').at(-1).query).toEqual({
        status: 'open',
        type: 'rapid_scans'
    });
});

it('removes a dismissed alert from the list', async () => {
    const app = await renderAlerts();
    await screen.findByText('Farhan Ali');
    app.api.setReply('GET /admin/fraud-alerts', replyWithPages([]));

    await pressButton('Dismiss');

    expect(await screen.findByText('No alerts')).toBeVisible();
});

it('preselects neither mechanic of a repeat claim', async () => {
    await renderAlerts();

    await pressButton('Suspend mechanic');
    await pressButton('Suspend mechanic');

    expect(await screen.findByText('Choose a mechanic.')).toBeVisible();
});

it('suspends the selected mechanic', async () => {
    const app = await renderAlerts();

    await pressButton('Suspend mechanic');
    await pressControl('radio', /Ravi Kumar/);
    await pressButton('Suspend mechanic');
    await screen.findByText('Mechanic suspended');

    expect(app.api.getRequests('POST /admin/fraud-alerts/{id}/suspend')[0].body.mechanicId).toBe(activeMechanic.id);
});

it('explains a conflict and refreshes the list when the alert has changed', async () => {
    const app = await renderAlerts();
    await screen.findByText('Farhan Ali');
    app.api.setReply('POST /admin/fraud-alerts/{id}/dismiss', replyWithError(409, 'state_conflict'));
    app.api.setReply('GET /admin/fraud-alerts', replyWithPages([]));

    await pressButton('Dismiss');

    expect(await screen.findByText(/This changed while you were looking at it/)).toBeVisible();
    expect(await screen.findByText('No alerts')).toBeVisible();
});
