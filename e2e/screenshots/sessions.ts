import accounts from '../../dev/accounts.json';
import { SESSION_TOKEN } from '../../dev/api/defaultReplies';
import { adminUser, mechanicUser, suspendedMechanic } from '../../dev/api/fixtures/accounts';
import type { Session, User } from '../../src/services/schema.gen';
import type { AccountName, Scenario } from './scenario';

const FIXTURE_USERS: Record<AccountName, User> = {
    admin: adminUser,
    active: mechanicUser,
    new: mechanicUser,
    suspended: suspendedMechanic
};

const demoSessions = new Map<AccountName, Promise<Session>>();

async function signIn(apiBaseUrl: string, account: AccountName): Promise<Session> {
    const { mobile, pin } = accounts[account];
    const response = await fetch(`${apiBaseUrl}/auth/login`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ mobile, pin })
    });
    if (!response.ok) {
        throw new Error(`sign-in of demo account "${account}" returned ${response.status}: ${await response.text()}`);
    }
    return response.json();
}

export async function getSession(
    apiBaseUrl: string,
    { account, usesFixtures }: Scenario
): Promise<Session | undefined> {
    if (!account) {
        return undefined;
    }
    if (usesFixtures) {
        return { user: FIXTURE_USERS[account], sessionToken: SESSION_TOKEN };
    }
    if (!demoSessions.has(account)) {
        demoSessions.set(account, signIn(apiBaseUrl, account));
    }
    return demoSessions.get(account);
}
