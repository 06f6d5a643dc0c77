import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { topMechanic } from '../../dev/api/fixtures/accounts';
import { wallet } from '../../dev/api/fixtures/ledger';
import { loseResponse, neverRespond, replyWithError } from '../../dev/api/replies';
import { pressButton, pressControl } from './support/actions';
import { confirmSignOut, submitSignIn } from './support/authActions';
import { renderApp } from './support/renderApp';

const BALANCE = 7531;
const BALANCE_TEXT = '7,531';

async function readStorage() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function renderWithPersistedCache() {
    const app = await renderApp({ replies: { 'GET /wallet': { ...wallet, balance: BALANCE } } });
    await waitFor(async () => expect(await readStorage()).toContain(`:${BALANCE},`));
    return app;
}

describe('cache', () => {
    it('shows the last loaded data before any response', async () => {
        const app = await renderWithPersistedCache();
        app.api.setReply('GET /wallet', neverRespond);

        await app.restart();

        expect(await screen.findByText(BALANCE_TEXT)).toBeVisible();
    });

    it('refetches restored data', async () => {
        const app = await renderWithPersistedCache();
        app.api.setReply('GET /wallet', { ...wallet, balance: 9000 });

        await app.restart();

        expect(await screen.findByText('9,000')).toBeVisible();
    });

    it('is deleted at sign-out', async () => {
        await renderWithPersistedCache();

        await pressControl('tab', 'Profile');
        await confirmSignOut();
        await screen.findByRole('heading', { name: 'Sign in' });

        expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });

    it('shows a second account nothing of the first', async () => {
        const app = await renderWithPersistedCache();
        const secondSession = { user: topMechanic, sessionToken: 'second-token' };
        await pressControl('tab', 'Profile');
        await confirmSignOut();
        app.api.setReply('POST /auth/login', secondSession);
        for (const route of ['POST /auth/refresh', 'GET /me', 'GET /wallet', 'GET /history']) {
            app.api.setReply(route, neverRespond);
        }

        await submitSignIn();

        expect(await screen.findByText(topMechanic.name)).toBeVisible();
        expect(screen.queryByText(new RegExp(`${BALANCE_TEXT}|Ravi Kumar|brake pad`))).toBeNull();
    });
});

describe('offline', () => {
    it('opens signed in on the last loaded data, under the banner', async () => {
        const app = await renderWithPersistedCache();
        await app.setOnline(false);

        await app.restart();

        expect(await screen.findByText(BALANCE_TEXT)).toBeVisible();
        expect(screen.getByText('Offline · updated just now')).toBeVisible();
    });

    it('keeps the persisted data after a failed refetch', async () => {
        const app = await renderWithPersistedCache();
        await app.setOnline(false);
        await app.restart();
        await waitFor(async () => expect(await readStorage()).toMatch(/errorUpdateCount\\":[1-9]/));

        await app.restart();

        expect(await screen.findByText(BALANCE_TEXT)).toBeVisible();
    });

    it('shows the banner when the phone is connected but the server is unreachable', async () => {
        await renderApp({ isSignedIn: false, replies: { 'GET /distributor': loseResponse } });

        expect(await screen.findByText('Offline')).toBeVisible();
    });

    it('removes the banner when the connection returns', async () => {
        const app = await renderApp({ isSignedIn: false, isOnline: false });
        await screen.findByText('Offline');

        await app.setOnline(true);

        await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
    });
});

describe('session', () => {
    it('returns to Sign in with a reason when the token is revoked', async () => {
        await renderApp({ replies: { 'GET /me': replyWithError(401, 'unauthorized') } });

        expect(await screen.findByText(/You were signed out because/)).toBeVisible();
    });

    it('renews the token on return to the foreground', async () => {
        const app = await renderApp({ account: topMechanic });
        await app.setAppState('background');
        app.api.setReply('POST /auth/refresh', { user: topMechanic, sessionToken: 'renewed-token' });

        await app.setAppState('active');

        await waitFor(async () => expect(await app.tokenStorage.readToken()).toBe('renewed-token'));
    });
});

describe('error boundary', () => {
    it('recovers on Restart from a response that a screen cannot render', async () => {
        const consoleError = jest.spyOn(console, 'error').mockImplementation();
        const app = await renderApp({ replies: { 'GET /me': { name: { unexpected: 'object' } } } });
        await screen.findByRole('heading', { name: 'Something went wrong' });
        app.api.resetReply('GET /me');

        await pressButton('Restart');

        expect(await screen.findByText('Ravi Kumar')).toBeVisible();
        consoleError.mockRestore();
    });
});
