import { screen, waitFor } from '@testing-library/react-native';

import { activeMechanic, flaggedMechanic, pendingMechanic } from '../../../../dev/api/fixtures/accounts';
import { notificationsByRole } from '../../../../dev/api/fixtures/notifications';
import { replyWithError, replyWithNoContent, replyWithPages } from '../../../../dev/api/replies';
import { pressButton } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

const [claimPaid, referralBonus, claimRejected] = notificationsByRole.mechanic;

const unreadReplies = {
    'GET /notifications/unread-count': { unreadCount: 2 },
    'GET /notifications': replyWithPages([
        { ...claimPaid, isRead: false },
        { ...referralBonus, isRead: false }
    ])
};

async function openInbox(options = {}) {
    const app = await renderApp(options);
    await pressButton(/^Notifications/);
    return app;
}

function getMarkedIds(app) {
    return app.api.getRequests('POST /notifications/read').map(({ body }) => body.throughId);
}

/** Opens an inbox of two unread rows, and waits for the refetch that returns them as read. */
async function readInbox() {
    const app = await renderApp({ replies: unreadReplies });
    app.api.setReply('POST /notifications/read', () => {
        app.api.setReply('GET /notifications/unread-count', { unreadCount: 0 });
        app.api.setReply('GET /notifications', replyWithPages([claimPaid, referralBonus, claimRejected]));
        return replyWithNoContent();
    });
    await pressButton('Notifications, 2 unread');
    await screen.findByText('Claim rejected');
    return app;
}

describe('notification text', () => {
    it('shows the points and the note of a paid claim', async () => {
        await openInbox();

        expect(await screen.findByText('Your claim for 1,000 points has been paid.')).toBeVisible();
        expect(screen.getByText(claimPaid.parameters.note)).toBeVisible();
    });

    it.each([
        [1, 'Your distributor added 1 point.'],
        [-200, 'Your distributor deducted 200 points.']
    ])('describes an adjustment of %d', async (points, expectedText) => {
        const adjustment = { ...claimPaid, type: 'points_adjusted', parameters: { points } };

        await openInbox({ replies: { 'GET /notifications': replyWithPages([adjustment]) } });

        expect(await screen.findByText(expectedText)).toBeVisible();
    });

    it('names the type and the mechanic of a fraud alert', async () => {
        await openInbox({ role: 'admin' });

        expect(
            await screen.findByText(`${flaggedMechanic.name} scanned a label that was already claimed.`)
        ).toBeVisible();
    });
});

describe('unread state', () => {
    it('marks the inbox as read through the newest displayed row', async () => {
        const app = await readInbox();

        expect(getMarkedIds(app)).toEqual([claimPaid.id]);
    });

    it('highlights the new rows for the rest of the visit', async () => {
        await readInbox();

        expect(screen.getAllByLabelText('New')).toHaveLength(2);
    });

    it('clears the count on the bell', async () => {
        await readInbox();

        await pressButton('Back');

        expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
    });

    it('does not repeat a failed request to mark rows', async () => {
        const app = await openInbox({
            replies: { ...unreadReplies, 'POST /notifications/read': replyWithError(503, 'unavailable') }
        });

        await waitFor(() => expect(app.api.getRequests('GET /notifications')).toHaveLength(2));
        await pressButton('Back');

        expect(getMarkedIds(app)).toEqual([claimPaid.id]);
    });

    it('leaves a row that arrives in the background unread', async () => {
        const app = await openInbox();
        await screen.findByText('Claim paid');
        await app.setAppState('background');
        app.api.setReply('GET /notifications', unreadReplies['GET /notifications']);

        app.push.emitMessage({ title: 'Claim paid', body: 'Your claim for 1,000 points has been paid.' });
        await screen.findAllByLabelText('New');

        expect(getMarkedIds(app)).toEqual([]);
    });
});

describe('subject of a row', () => {
    it.each([
        [/Claim paid/, 'Claims'],
        [/Referral bonus/, 'Scans']
    ])('opens %s on the %s history', async (rowName, expectedSegment) => {
        await openInbox();

        await pressButton(rowName);

        expect(await screen.findByRole('tab', { name: expectedSegment, selected: true })).toBeVisible();
    });

    it('opens Change PIN from a sign-in lock', async () => {
        await openInbox();

        await pressButton(/Sign-in locked/);

        expect(await screen.findByRole('heading', { name: 'Change PIN' })).toBeVisible();
    });

    it('opens the applicant from a registration', async () => {
        await openInbox({ role: 'admin' });

        await pressButton(new RegExp(pendingMechanic.name));

        expect(await screen.findByRole('button', { name: /^Approve/ })).toBeVisible();
    });

    it.each([
        [/New claim/, 'GET /admin/claims', activeMechanic.id],
        [/Fraud alert/, 'GET /admin/fraud-alerts', flaggedMechanic.id]
    ])('opens %s in the list of its mechanic', async (rowName, route, mechanicId) => {
        const app = await openInbox({ role: 'admin' });

        await pressButton(rowName);

        await waitFor(() => expect(app.api.getRequests(route).at(-1).query).toMatchObject({ mechanicId }));
    });
});

describe('list states', () => {
    it('explains an empty inbox', async () => {
        await openInbox({ replies: { 'GET /notifications': replyWithPages([]) } });

        expect(await screen.findByText('No notifications yet')).toBeVisible();
    });

    it('loads on Retry after a failure', async () => {
        const app = await renderApp();
        app.api.queueReply('GET /notifications', replyWithError(500, 'internal_error'));
        await pressButton('Notifications');

        await pressButton('Retry');

        expect(await screen.findByText('Claim paid')).toBeVisible();
    });
});
