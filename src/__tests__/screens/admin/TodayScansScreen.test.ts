import { screen } from '@testing-library/react-native';

import { replyWithPages } from '../../../../dev/api/replies';
import { fillField, pressButton } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function openTodayScans(replies = {}) {
    const app = await renderApp({ role: 'admin', replies });
    await pressButton(/Today’s scans/);
    return app;
}

it.each([
    ['mechanic', 'Ravi Kumar', 'Ravi Auto Works · Pune'],
    ['batch', '7KQ2-M4XA', 'Brake pads, January']
])('opens the %s of a scan', async (_subject, linkName, expectedText) => {
    await openTodayScans();
    await pressButton('Front brake pad set');

    await pressButton(linkName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('explains a day without scans', async () => {
    await openTodayScans({ 'GET /admin/scans': replyWithPages([]) });

    expect(await screen.findByText('No scans yet today')).toBeOnTheScreen();
});

it('searches on the server', async () => {
    const app = await openTodayScans();
    await pressButton('Search');
    app.api.setReply('GET /admin/scans', replyWithPages([]));

    await fillField('Mechanic, part or code', 'wiper');

    await screen.findByText('No results');
    expect(app.api.getRequests('GET /admin/scans').at(-1).query).toEqual({ searchQuery: 'wiper' });
});
