import createClient from 'openapi-fetch';

import type { AddMechanicRequest, Code, paths, RegisterRequest } from '../../src/services/schema.gen';
import { formatQrPayload } from '../../src/utils/labelCode';
import { getBaseUrl } from './testServer';

export type Account = Awaited<ReturnType<typeof signIn>>;

const MAX_PAGE_SIZE = 500;

let lastSequenceNumber = 0;

function generateMobile(): string {
    return String(9_700_000_000 + ++lastSequenceNumber);
}

/** A typed client that throws on every refusal, so that a failed arrangement fails the test where it happens. */
function createApi(sessionToken?: string) {
    const api = createClient<paths>({
        baseUrl: getBaseUrl(),
        headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {}
    });
    api.use({
        async onResponse({ request, response }) {
            if (!response.ok) {
                throw new Error(
                    `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`
                );
            }
        }
    });
    return api;
}

export async function signIn({ mobile, pin }: { mobile: string; pin: string }) {
    const { data: session } = await createApi().POST('/auth/login', { body: { mobile, pin } });
    return { ...session.user, pin, session, api: createApi(session.sessionToken) };
}

/** Returns the registered user and the PIN. After the admin, a registered mechanic is pending. */
export async function registerAccount(fields: Partial<RegisterRequest> = {}) {
    const body = {
        name: 'Salim Qureshi',
        mobile: generateMobile(),
        pin: '482913',
        shopName: 'Qureshi Bike Point',
        city: 'Pune',
        ...fields
    };
    const { data: registration } = await createApi().POST('/auth/register', { body });
    return { ...registration.user, pin: body.pin };
}

export async function registerAdmin(): Promise<Account> {
    return signIn(await registerAccount({ name: 'Sanjay Deshmukh', shopName: 'Deccan Auto Spares' }));
}

/** Returns an active mechanic. */
export async function addMechanic(admin: Account, fields: Partial<AddMechanicRequest> = {}): Promise<Account> {
    const body = { name: 'Ravi Kumar', mobile: generateMobile(), pin: '739104', ...fields };
    await admin.api.POST('/admin/mechanics', { body });
    return signIn(body);
}

/** Creates a part and a batch of it. `codes` holds the first page. */
export async function createBatch(
    admin: Account,
    { partName = 'Front brake pad set', pointsEach = 50, quantity = 10 } = {}
) {
    const { data: part } = await admin.api.POST('/parts', {
        body: { name: partName, sku: `SKU-${++lastSequenceNumber}` }
    });
    const { data: batch } = await admin.api.POST('/batches', { body: { partId: part.id, pointsEach, quantity } });
    const { data: codePage } = await admin.api.GET('/batches/{id}/codes', {
        params: { path: { id: batch.id }, query: { limit: MAX_PAGE_SIZE } }
    });
    return { part, batch, codes: codePage.items };
}

export function getQrPayload(code: Code): string {
    return formatQrPayload(code.token);
}

export async function claimCode(mechanic: Account, code: Code) {
    await mechanic.api.POST('/scan', { body: { token: code.token } });
}

/** Credits up to 1,000 points with one scan. */
export async function earnPoints(admin: Account, mechanic: Account, points: number) {
    const { codes } = await createBatch(admin, { pointsEach: points, quantity: 1 });
    await claimCode(mechanic, codes[0]);
}

export async function getBalance(mechanic: Account): Promise<number> {
    const { data: wallet } = await mechanic.api.GET('/wallet');
    return wallet.balance;
}
