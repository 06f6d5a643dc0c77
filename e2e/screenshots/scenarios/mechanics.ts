import { activeMechanic, flaggedMechanic, pendingMechanic } from '../../../dev/api/fixtures/accounts';
import { wallet } from '../../../dev/api/fixtures/ledger';
import { getTimeDaysAgo } from '../../../dev/api/fixtures/values';
import { loseResponse, neverRespond, replyWithPages } from '../../../dev/api/replies';
import type { Mechanic } from '../../../src/services/schema.gen';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const account = 'admin';
const usesFixtures = true;
const activePath = ['tabs.mechanics', 'mechanics.status.active'];
const detailPath = [...activePath, /Farhan Ali/];
const managePath = [...detailPath, 'mechanics.sections.manage'];

const longNamedMechanic: Mechanic = {
    ...flaggedMechanic,
    name: 'Mohammed Farhan Ali Abdul Rahman Siddiqui',
    shopName: 'New Maharashtra Two and Four Wheeler Service Centre',
    city: 'Chhatrapati Sambhajinagar',
    balance: 12_345_678
};
const longValueReplies = {
    'GET /admin/mechanics': replyWithPages([longNamedMechanic, { ...activeMechanic, name: 'श्रीकृष्ण त्र्यंबक कुलकर्णी' }]),
    'GET /admin/mechanics/{id}': longNamedMechanic,
    'GET /admin/mechanics/{id}/wallet': { ...wallet, monthPoints: 123_456, scanCount: 54_321, openClaimCount: 12 }
};

export const scenarios: Scenario[] = [
    ...['pending', 'active', 'rejected', 'suspended'].flatMap((status) => {
        const run = pressInOrder('tabs.mechanics', `mechanics.status.${status}`);
        return [
            { name: `list-${status}`, account, run },
            { name: `list-${status}-empty`, account, replies: { 'GET /admin/mechanics': replyWithPages([]) }, run }
        ];
    }),
    {
        name: 'list-returning',
        account,
        replies: {
            'GET /admin/mechanics': replyWithPages([
                { ...pendingMechanic, isReturning: true, earlierSuspendedAt: getTimeDaysAgo(40) }
            ])
        },
        run: pressInOrder('adminHome.pendingRegistrations')
    },
    { name: 'list-long-values', account, replies: longValueReplies, run: pressInOrder(...activePath) },
    { name: 'list-search', account, usesFixtures, run: pressInOrder('tabs.mechanics', 'common.search') },
    { name: 'add', account, run: pressInOrder('tabs.mechanics', 'mechanics.add.title') },
    { name: 'add-invalid', account, run: pressInOrder('tabs.mechanics', 'mechanics.add.title', 'mechanics.add.title') },
    ...['history', 'claims', 'alerts', 'manage'].map((section) => ({
        name: `detail-${section}`,
        account,
        usesFixtures,
        run: pressInOrder(...detailPath, `mechanics.sections.${section}`)
    })),
    { name: 'detail-pending', account, usesFixtures, run: pressInOrder('tabs.mechanics', /Salim Qureshi Q/) },
    {
        name: 'detail-suspended',
        account,
        run: pressInOrder('tabs.mechanics', 'mechanics.status.suspended', /Vikram Bhosale/)
    },
    ...Object.entries({
        'long-values': longValueReplies,
        empty: { 'GET /admin/mechanics/{id}/history': replyWithPages([]) },
        deleted: {
            'GET /admin/mechanics/{id}': {
                ...activeMechanic,
                status: 'deleted',
                name: '',
                mobile: '',
                shopName: undefined,
                city: undefined
            }
        },
        loading: { 'GET /admin/mechanics/{id}': neverRespond },
        error: { 'GET /admin/mechanics/{id}': loseResponse }
    }).map(([state, replies]) => ({
        name: `detail-${state}`,
        account,
        usesFixtures,
        replies,
        run: pressInOrder(...detailPath)
    })),
    { name: 'sheet-reject', account, run: pressInOrder('tabs.mechanics', 'mechanics.reject.action') },
    { name: 'sheet-suspend', account, usesFixtures, run: pressInOrder(...managePath, 'mechanics.suspend.action') },
    { name: 'sheet-reset-pin', account, usesFixtures, run: pressInOrder(...managePath, 'mechanics.resetPin.action') },
    { name: 'sheet-mobile', account, usesFixtures, run: pressInOrder(...managePath, 'mechanics.correctMobile.action') },
    {
        name: 'sheet-reactivate',
        account,
        usesFixtures,
        replies: { 'GET /admin/mechanics/{id}': { ...flaggedMechanic, status: 'suspended' } },
        run: pressInOrder(...managePath, 'mechanics.reactivate.action')
    },
    {
        name: 'sheet-adjust-points',
        account,
        usesFixtures,
        async run(app) {
            await pressInOrder(
                ...managePath,
                'mechanics.adjustPoints.action',
                'mechanics.adjustPoints.debit.label'
            )(app);
            await app.fill('mechanics.adjustPoints.points', '150');
        }
    }
];
