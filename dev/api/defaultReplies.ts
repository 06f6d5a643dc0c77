import type { Mechanic, User } from '../../src/services/schema.gen';
import { activeMechanic, createMechanic, distributor, mechanics, referrals, settings } from './fixtures/accounts';
import { fraudAlerts, repeatClaimAlert } from './fixtures/alerts';
import {
    batches,
    brakePadBatch,
    brakePadPart,
    claimedCode,
    codes,
    importResult,
    parts,
    unclaimedCode
} from './fixtures/catalog';
import { claimHistory, claims, leaderboard, openClaim, scanHistory, scans, wallet } from './fixtures/ledger';
import { notificationsByRole } from './fixtures/notifications';
import { report, summary } from './fixtures/reports';
import { getTimeHoursAgo } from './fixtures/values';
import { replyWithNoContent, replyWithPages } from './replies';
import type { Replies } from './routes';

export const SESSION_TOKEN = 'in-memory-session-token';

const ADDED_MECHANIC_INDEX = 100;

interface Filterable {
    status: string;
    type?: string;
    mechanic?: { id: string };
}

/** Applies the `status`, `type` and `mechanicId` query parameters. Searching is a server rule, so `searchQuery` is ignored. */
function replyWithFilteredPages<Item extends Filterable>(items: Item[]) {
    return ({ query }: { query: Record<string, string> }) => {
        const matchingItems = items.filter(
            ({ status, type, mechanic }) =>
                (!query.status || query.status === status) &&
                (!query.type || query.type === type) &&
                (!query.mechanicId || query.mechanicId === mechanic?.id)
        );
        return replyWithPages(matchingItems)({ query });
    };
}

function replyWithHistory({ query }: { query: Record<string, string> }) {
    return replyWithPages(query.type === 'claims' ? claimHistory : scanHistory)({ query });
}

/** An unknown id resolves to a copy of `template`, so that a test can override a list without its detail routes. */
function createFinder<Item extends { id: string }>(items: Item[], template: Item) {
    return (id: string): Item => items.find((item) => item.id === id) ?? { ...template, id };
}

const findPart = createFinder(parts, brakePadPart);
const findBatch = createFinder(batches, brakePadBatch);
const findCode = createFinder(codes, unclaimedCode);
const findMechanic = createFinder<Mechanic>(mechanics, activeMechanic);
const findClaim = createFinder(claims, openClaim);
const findAlert = createFinder(fraudAlerts, repeatClaimAlert);

export function createDefaultReplies(user: User): Replies {
    const session = { user, sessionToken: SESSION_TOKEN };

    return {
        'GET /healthz': { status: 'ok' },
        'GET /readyz': { status: 'ok' },
        'GET /distributor': distributor,

        'POST /auth/register': ({ body: { name, mobile, shopName, city } }) => ({
            user: { ...user, name, mobile, shopName, city, role: 'mechanic', status: 'pending' }
        }),
        'POST /auth/login': session,
        'POST /auth/refresh': session,
        'POST /auth/logout': replyWithNoContent,
        'GET /me': user,
        'PATCH /me': ({ body }) => ({ ...user, ...body }),
        'PUT /me/pin': session,
        'PUT /me/upi': ({ body }) => ({ ...user, upiId: body.upiId || undefined }),
        'POST /me/deletion': replyWithNoContent,
        'GET /referrals': {
            items: referrals,
            nextCursor: null,
            referredCount: referrals.length,
            bonusPaidCount: 1,
            totalBonusPoints: distributor.referralBonus
        },

        'GET /notifications': replyWithPages(notificationsByRole[user.role]),
        'GET /notifications/unread-count': { unreadCount: 0 },
        'POST /notifications/read': replyWithNoContent,

        'POST /scan': {
            points: brakePadBatch.pointsEach,
            partName: brakePadBatch.partName,
            balance: wallet.balance + brakePadBatch.pointsEach
        },
        'GET /wallet': wallet,
        'GET /history': replyWithHistory,
        'POST /claims': ({ body }) => ({
            id: openClaim.id,
            userId: user.id,
            points: body.points,
            status: 'open',
            upiId: user.upiId,
            createdAt: getTimeHoursAgo(0)
        }),
        'GET /leaderboard': leaderboard,

        'GET /parts': replyWithPages(parts),
        'POST /parts': ({ body }) => ({ id: brakePadPart.id, ...body }),
        'POST /parts/import': importResult,
        'GET /parts/{id}': ({ id }) => findPart(id),
        'PATCH /parts/{id}': ({ id, body }) => ({ ...findPart(id), ...body }),
        'GET /batches': replyWithPages(batches),
        'POST /batches': brakePadBatch,
        'GET /batches/{id}': ({ id }) => findBatch(id),
        'PATCH /batches/{id}': ({ id, body }) => ({ ...findBatch(id), printedCount: body.printedCount }),
        'GET /batches/{id}/codes': replyWithFilteredPages(codes),
        'POST /batches/{id}/void': ({ id }) => ({ ...findBatch(id), status: 'voided' }),
        'POST /codes/{id}/void': ({ id }) => ({ ...findCode(id), status: 'voided' }),
        'GET /verify': {
            result: 'genuine',
            part: brakePadPart,
            batch: brakePadBatch,
            code: claimedCode,
            laterAttempts: []
        },

        'GET /admin/mechanics': replyWithFilteredPages(mechanics),
        'POST /admin/mechanics': ({ body: { pin, ...profile } }) => createMechanic(ADDED_MECHANIC_INDEX, profile),
        'GET /admin/mechanics/{id}': ({ id }) => findMechanic(id),
        'PATCH /admin/mechanics/{id}': ({ id, body }) => ({ ...findMechanic(id), ...body }),
        'POST /admin/mechanics/{id}/approve': ({ id }) => ({ ...findMechanic(id), status: 'active' }),
        'POST /admin/mechanics/{id}/reject': ({ id, body }) => ({
            ...findMechanic(id),
            status: 'rejected',
            rejectReason: body.reason
        }),
        'POST /admin/mechanics/{id}/suspend': ({ id, body }) => ({
            ...findMechanic(id),
            status: 'suspended',
            suspendReason: body?.reason
        }),
        'POST /admin/mechanics/{id}/reactivate': ({ id }) => ({ ...findMechanic(id), status: 'active' }),
        'POST /admin/mechanics/{id}/reset-pin': ({ id }) => findMechanic(id),
        'GET /admin/mechanics/{id}/wallet': ({ id }) => ({ ...wallet, balance: findMechanic(id).balance }),
        'GET /admin/mechanics/{id}/history': replyWithHistory,
        'POST /admin/mechanics/{id}/adjustments': ({ id, body }) => ({
            id,
            ...body,
            balance: findMechanic(id).balance + body.points,
            createdAt: getTimeHoursAgo(0)
        }),

        'GET /admin/claims': replyWithFilteredPages(claims),
        'POST /admin/claims/{id}/pay': ({ id, body }) => ({ ...findClaim(id), ...body, status: 'paid' }),
        'POST /admin/claims/{id}/reject': ({ id, body }) => ({ ...findClaim(id), ...body, status: 'rejected' }),
        'GET /admin/fraud-alerts': replyWithFilteredPages(fraudAlerts),
        'POST /admin/fraud-alerts/{id}/dismiss': ({ id }) => ({ ...findAlert(id), status: 'dismissed' }),
        'POST /admin/fraud-alerts/{id}/suspend': ({ id }) => ({ ...findAlert(id), status: 'actioned' }),

        'GET /admin/summary': summary,
        'GET /admin/scans': replyWithPages(scans),
        'GET /admin/reports': report,
        'POST /admin/exports': () => ({ path: '/exports/in-memory-export-token', expiresAt: getTimeHoursAgo(-1) }),
        'GET /exports/{exportToken}': replyWithNoContent,
        'GET /admin/settings': settings,
        'PATCH /admin/settings': ({ body }) => ({ ...settings, ...body })
    };
}
