import { loseResponse, neverRespond } from '../../../dev/api/replies';
import type { AppDriver } from '../appDriver';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const openRefer = pressInOrder('home.refer');

async function openReferAt(app: AppDriver, textKey: string) {
    await openRefer(app);
    await app.scrollTo(textKey);
}

export const scenarios: Scenario[] = [
    { name: 'code', account: 'active', run: openRefer },
    {
        name: 'progress',
        account: 'active',
        isTransient: true,
        run: (app) => openReferAt(app, 'refer.progress.bonus_paid')
    },
    { name: 'empty', account: 'new', isTransient: true, run: (app) => openReferAt(app, 'refer.emptyTitle') },
    { name: 'suspended', account: 'suspended', run: openRefer },
    { name: 'loading', account: 'active', replies: { 'GET /referrals': neverRespond }, run: openRefer },
    {
        name: 'error',
        account: 'active',
        replies: { 'GET /referrals': loseResponse },
        isTransient: true,
        run: (app) => openReferAt(app, 'common.retry')
    }
];
