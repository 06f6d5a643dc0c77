import { screen, waitFor } from '@testing-library/react-native';

import { mechanicUser } from '../../../../dev/api/fixtures/accounts';
import { wallet } from '../../../../dev/api/fixtures/ledger';
import { formatNumber } from '../../../utils/formatters';
import { renderApp } from '../../support/renderApp';

/** Shows Home, then changes the balance on the server to 7,777. */
async function renderStaleHome() {
    const app = await renderApp();
    await screen.findByText(formatNumber(wallet.balance));
    app.api.setReply('GET /wallet', { ...wallet, balance: 7777 });
    return app;
}

function getOpenSockets(app) {
    return app.sockets.filter((socket) => !socket.isClosed());
}

describe('useLiveUpdates', () => {
    it('refetches only the topics that an event names', async () => {
        const app = await renderStaleHome();

        app.sockets[0].emitEvent({ type: 'changed', topics: ['wallet'] });

        expect(await screen.findByText('7,777')).toBeVisible();
        expect(app.api.getRequests('GET /notifications/unread-count')).toHaveLength(1);
    });

    it('ignores an unknown topic', async () => {
        const app = await renderStaleHome();

        app.sockets[0].emitEvent({ type: 'changed', topics: ['offers', 'wallet'] });

        expect(await screen.findByText('7,777')).toBeVisible();
    });

    it('refetches when a connection becomes ready', async () => {
        const app = await renderStaleHome();

        app.sockets[0].emitEvent({ type: 'ready', topics: [] });

        expect(await screen.findByText('7,777')).toBeVisible();
    });

    it('refetches on a push message', async () => {
        const app = await renderStaleHome();

        app.push.emitMessage({ title: 'Referral bonus', body: 'You earned 100 points.' });

        expect(await screen.findByText('7,777')).toBeVisible();
    });

    it('signs out when the server revokes the token', async () => {
        const app = await renderApp();

        app.sockets[0].close(4401);

        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
        expect(getOpenSockets(app)).toHaveLength(0);
    });

    it('reconnects when the revoked token has been replaced', async () => {
        const sessionToken = 'replacement-token';
        const app = await renderApp({ replies: { 'POST /auth/refresh': { user: mechanicUser, sessionToken } } });
        await waitFor(async () => expect(await app.tokenStorage.readToken()).toBe(sessionToken));

        app.sockets[0].close(4401);
        await waitFor(() => expect(app.sockets).toHaveLength(2));
        app.sockets[1].open();

        expect(app.sockets[1].sentMessages).toEqual([{ sessionToken }]);
    });

    it('is connected only in the foreground', async () => {
        const app = await renderApp();

        await app.setAppState('background');
        expect(getOpenSockets(app)).toHaveLength(0);

        await app.setAppState('active');
        expect(getOpenSockets(app)).toHaveLength(1);
    });

    it('connects when the network returns', async () => {
        const app = await renderApp({ isOnline: false });
        expect(getOpenSockets(app)).toHaveLength(0);

        await app.setOnline(true);

        expect(getOpenSockets(app)).toHaveLength(1);
    });
});
