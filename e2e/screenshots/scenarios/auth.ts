import { distributor } from '../../../dev/api/fixtures/accounts';
import { getTimeHoursAgo } from '../../../dev/api/fixtures/values';
import { replyWithError } from '../../../dev/api/replies';
import type { AppDriver } from '../appDriver';
import type { Scenario } from '../scenario';

const pendingReply = replyWithError(403, 'account_pending');
const rejectedReply = replyWithError(403, 'account_rejected', { reason: 'The shop is outside our delivery area' });

async function submitSignIn(app: AppDriver) {
    await app.fill('common.mobile', '90000 00012');
    await app.fill('common.pin', '123456');
    await app.press('auth.signIn');
}

export const scenarios: Scenario[] = [
    {
        name: 'sign-in',
        async run(app) {
            await app.fill('common.mobile', '90000 00012');
            await app.fill('common.pin', '1234');
        }
    },
    { name: 'sign-in-invalid', run: (app) => app.press('auth.signIn') },
    {
        name: 'sign-in-wrong-pin',
        replies: { 'POST /auth/login': replyWithError(401, 'invalid_credentials') },
        run: submitSignIn
    },
    {
        name: 'sign-in-locked',
        replies: { 'POST /auth/login': replyWithError(423, 'sign_in_locked', { retryAt: getTimeHoursAgo(-0.25) }) },
        run: submitSignIn
    },
    { name: 'sign-in-rejected', replies: { 'POST /auth/login': rejectedReply }, run: submitSignIn },
    { name: 'forgot-pin', run: (app) => app.press('auth.forgotPin') },
    { name: 'language', run: (app) => app.press('account.language') },
    { name: 'set-up', replies: { 'GET /distributor': { ...distributor, isSetUp: false } } },
    { name: 'register', run: (app) => app.press('auth.register') },
    {
        name: 'register-invalid',
        isTransient: true,
        async run(app) {
            await app.press('auth.register');
            await app.press('auth.mechanic.submit');
            await app.scrollTo('auth.repeatPin');
        }
    },
    {
        name: 'register-discard',
        async run(app) {
            await app.press('auth.register');
            await app.fill('common.name', 'Salim Qureshi');
            await app.press('common.back');
        }
    },
    { name: 'awaiting-approval', replies: { 'POST /auth/login': pendingReply }, run: submitSignIn },
    {
        name: 'awaiting-approval-rejected',
        replies: { 'POST /auth/login': pendingReply },
        async run(app) {
            await submitSignIn(app);
            app.api.setReply('POST /auth/login', rejectedReply);
            await app.press('auth.checkAgain');
        }
    }
];
