import { SESSION_TOKEN } from '../../../dev/api/defaultReplies';
import { adminUser, mechanicUser } from '../../../dev/api/fixtures/accounts';
import { createInMemoryApi } from '../../../dev/api/inMemoryApi';
import type { Replies } from '../../../dev/api/routes';
import { createFakePhone } from '../../../dev/fakes/fakePhone';
import { FakeWebSocket } from '../../../dev/fakes/fakeWebSocket';
import type { Role, User } from '../../services/schema.gen';
import { mountApp } from './mountApp';

interface RenderAppOptions {
    role?: Role;
    /** Changes to the role's fixture account. */
    account?: Partial<User>;
    isSignedIn?: boolean;
    isOnline?: boolean;
    pushToken?: string | null;
    replies?: Partial<Replies>;
}

/** Renders the whole app against the in-memory API. */
export async function renderApp({
    role = 'mechanic',
    account,
    isSignedIn = true,
    isOnline = true,
    pushToken = null,
    replies
}: RenderAppOptions = {}) {
    const user = { ...(role === 'admin' ? adminUser : mechanicUser), ...account };
    const api = createInMemoryApi({ user, replies });
    const sockets: FakeWebSocket[] = [];
    const phone = createFakePhone({
        apiBaseUrl: 'https://api.pinion.test',
        fetch: api.fetch,
        createWebSocket(url) {
            const socket = new FakeWebSocket(url);
            sockets.push(socket);
            return socket as unknown as WebSocket;
        },
        pushToken
    });
    phone.network.setOnline(isOnline);

    const app = await mountApp(phone, isSignedIn ? { user, sessionToken: SESSION_TOKEN } : undefined);
    return { ...app, api, sockets };
}
