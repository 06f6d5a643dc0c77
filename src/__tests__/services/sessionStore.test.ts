import { mechanicUser as user } from '../../../dev/api/fixtures/accounts';
import { createSessionStore } from '../../services/sessionStore';

async function createSignedInStore() {
    const tokenStorage = { readToken: jest.fn(), writeToken: jest.fn(), deleteToken: jest.fn() };
    const store = createSessionStore(tokenStorage);
    await store.startSession({ user, sessionToken: 'old-token' });
    return { store, tokenStorage };
}

const requestNewSession = async () => ({ user, sessionToken: 'new-token' });

it('signs out when the current token is rejected', async () => {
    const { store } = await createSignedInStore();

    await store.handleRejectedToken('old-token');

    expect(store.getState()).toEqual({ status: 'signedOut', reason: 'revoked' });
});

it('stays signed in when the old token is rejected during its replacement', async () => {
    const { store } = await createSignedInStore();

    await Promise.all([store.replaceSession(requestNewSession), store.handleRejectedToken('old-token')]);

    expect(store.getSession()?.sessionToken).toBe('new-token');
});

it('stays signed out when a renewal was in flight at sign-out', async () => {
    const { store } = await createSignedInStore();

    await Promise.all([store.replaceSession(requestNewSession), store.endSessionAfter(jest.fn(), 'requested')]);

    expect(store.getState().status).toBe('signedOut');
});

it('starts signed out when the stored token is unreadable', async () => {
    const { store, tokenStorage } = await createSignedInStore();
    tokenStorage.readToken.mockRejectedValue(new Error('keystore key is missing'));

    await store.restoreSession();

    expect(store.getState()).toEqual({ status: 'signedOut' });
});
