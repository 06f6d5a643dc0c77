import { screen } from '@testing-library/react-native';

import { pendingMechanic, rejectedMechanic } from '../../../../dev/api/fixtures/accounts';
import { summary } from '../../../../dev/api/fixtures/reports';
import { neverRespond, replyWithError, replyWithPages } from '../../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { openMechanicList } from '../../support/adminActions';
import { renderApp } from '../../support/renderApp';

const APPROVE_ROUTE = 'POST /admin/mechanics/{id}/approve';
const REJECT_ROUTE = 'POST /admin/mechanics/{id}/reject';

async function openPendingList(replies = {}) {
    const app = await renderApp({ role: 'admin', replies });
    await openMechanicList('Pending');
    await screen.findByText(pendingMechanic.name);
    return app;
}

it.each([
    ['Active', 'Anil Kadam'],
    ['Rejected', rejectedMechanic.rejectReason],
    ['Suspended', 'Vikram Bhosale']
])('shows the %s list', async (listName, expectedText) => {
    await renderApp({ role: 'admin' });

    await openMechanicList(listName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(pendingMechanic.name)).not.toBeOnTheScreen();
});

it('starts on Active when no registration is pending', async () => {
    await renderApp({ role: 'admin', replies: { 'GET /admin/summary': { ...summary, pendingRegistrationCount: 0 } } });
    await screen.findByText('Nothing waiting');

    await pressControl('tab', 'Mechanics');

    expect(await screen.findByRole('tab', { name: 'Active', selected: true })).toBeOnTheScreen();
});

it('searches all statuses on the server', async () => {
    const app = await openPendingList();
    app.api.setReply('GET /admin/mechanics', replyWithPages([]));

    await pressButton('Search');
    await fillField('Name, mobile, shop or city', 'Joseph');

    await screen.findByText('No results');
    expect(app.api.getRequests('GET /admin/mechanics').at(-1).query).toEqual({ searchQuery: 'Joseph' });
});

describe('a pending registration', () => {
    it('shows the shop, city and referrer', async () => {
        await openPendingList();

        expect(screen.getByText('Qureshi Bike Point · Solapur')).toBeOnTheScreen();
        expect(screen.getByText('Referred by Ravi Kumar')).toBeOnTheScreen();
    });

    it('shows the suspension of an earlier account with the same mobile', async () => {
        const returningMechanic = { ...pendingMechanic, isReturning: true, earlierSuspendedAt: '2025-03-04T06:00:00Z' };
        await openPendingList({ 'GET /admin/mechanics': replyWithPages([returningMechanic]) });

        expect(screen.getByText(/was suspended on 4 Mar 2025/)).toBeOnTheScreen();
    });

    it('dials the mechanic', async () => {
        const app = await openPendingList();

        await pressButton('Call Salim Qureshi');

        expect(app.openedUrls).toEqual([`tel:${pendingMechanic.mobile}`]);
    });

    it('leaves the list on approval, before the refetch answers', async () => {
        const app = await openPendingList();
        app.api.setReply('GET /admin/mechanics', neverRespond);

        await pressButton('Approve');

        expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
        expect(app.api.getRequests(APPROVE_ROUTE)).toMatchObject([{ id: pendingMechanic.id }]);
    });

    it('explains and refreshes when it was decided meanwhile', async () => {
        const app = await openPendingList({ [APPROVE_ROUTE]: replyWithError(409, 'state_conflict') });
        app.api.setReply('GET /admin/mechanics', replyWithPages([]));

        await pressButton('Approve');

        expect(await screen.findByText(/changed while you were looking/)).toBeOnTheScreen();
        expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
    });

    it('is not rejected without a reason', async () => {
        const app = await openPendingList();

        await pressButton('Reject');
        await pressButton('Reject registration');

        expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
        expect(app.api.getRequests(REJECT_ROUTE)).toEqual([]);
    });

    it('is rejected with the typed reason', async () => {
        const app = await openPendingList();

        await pressButton('Reject');
        await fillField('Reason', 'Shop not found');
        await pressButton('Reject registration');

        await screen.findByText('Salim Qureshi is rejected');
        expect(app.api.getRequests(REJECT_ROUTE)).toMatchObject([
            { id: pendingMechanic.id, body: { reason: 'Shop not found' } }
        ]);
    });
});

it('approves a mechanic who was rejected', async () => {
    const app = await renderApp({ role: 'admin' });
    await openMechanicList('Rejected');

    await pressButton('Approve');

    await screen.findByText('Dinesh Rathod is approved');
    expect(app.api.getRequests(APPROVE_ROUTE)).toMatchObject([{ id: rejectedMechanic.id }]);
});
