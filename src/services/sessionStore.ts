import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../platform/tokenStorage';
import { deletePersistedQueries } from './queryPersistence';
import type { Session, User } from './schema.gen';

const USER_STORAGE_KEY = 'sessionUser';

export type SignOutReason = 'requested' | 'revoked' | 'accountDeleted';

export type SessionState =
    | { status: 'restoring' }
    | { status: 'signedOut'; reason?: SignOutReason }
    | { status: 'signedIn'; session: Session };

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Holds the session in memory and on the device. The user is stored too, so that the app can start offline. */
export function createSessionStore(tokenStorage: TokenStorage) {
    const listeners = new Set<() => void>();
    let state: SessionState = { status: 'restoring' };
    let lastTokenChange: Promise<unknown> = Promise.resolve();

    function setState(nextState: SessionState) {
        state = nextState;
        listeners.forEach((listener) => listener());
    }

    function subscribe(listener: () => void) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
    }

    function getSession(): Session | undefined {
        return state.status === 'signedIn' ? state.session : undefined;
    }

    async function readStoredSession(): Promise<Session | undefined> {
        const [sessionToken, userJson] = await Promise.all([
            tokenStorage.readToken(),
            AsyncStorage.getItem(USER_STORAGE_KEY)
        ]);
        return sessionToken && userJson ? { sessionToken, user: JSON.parse(userJson) as User } : undefined;
    }

    async function restoreSession() {
        // The Android keystore can lose its key. Signing in again overwrites the unreadable token.
        const session = await readStoredSession().catch(() => undefined);
        setState(session ? { status: 'signedIn', session } : { status: 'signedOut' });
    }

    async function startSession(session: Session) {
        await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(session.user));
        await tokenStorage.writeToken(session.sessionToken);
        setState({ status: 'signedIn', session });
    }

    async function endSession(reason: SignOutReason) {
        const session = getSession();
        if (!session) {
            return;
        }
        setState({ status: 'signedOut', reason });
        await Promise.all([
            tokenStorage.deleteToken(),
            AsyncStorage.removeItem(USER_STORAGE_KEY),
            deletePersistedQueries(session.user.id)
        ]);
    }

    /** Requests that issue or revoke a token run one at a time, so that an older token never overwrites a newer one. */
    function enqueueTokenChange(changeToken: () => Promise<void>): Promise<void> {
        const tokenChange = lastTokenChange.then(changeToken);
        lastTokenChange = Promise.allSettled([tokenChange]);
        return tokenChange;
    }

    function replaceSession(requestSession: () => Promise<Session>) {
        return enqueueTokenChange(async () => startSession(await requestSession()));
    }

    function endSessionAfter(sendRequest: () => Promise<unknown>, reason: SignOutReason) {
        return enqueueTokenChange(async () => {
            await sendRequest();
            await endSession(reason);
        });
    }

    /** Changing the PIN revokes `token` before its replacement arrives, so this also waits in the queue. */
    function handleRejectedToken(token: string) {
        return enqueueTokenChange(async () => {
            if (getSession()?.sessionToken === token) {
                await endSession('revoked');
            }
        });
    }

    return {
        subscribe,
        getState: () => state,
        getSession,
        restoreSession,
        startSession,
        replaceSession,
        endSessionAfter,
        handleRejectedToken
    };
}
