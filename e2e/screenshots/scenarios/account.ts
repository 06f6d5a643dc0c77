import { wallet } from '../../../dev/api/fixtures/ledger';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const account = 'active';

export const scenarios: Scenario[] = [
    { name: 'profile', account, run: pressInOrder('tabs.profile') },
    { name: 'edit-profile', account, run: pressInOrder('tabs.profile', 'account.editProfile') },
    { name: 'change-pin', account, run: pressInOrder('tabs.profile', 'account.changePin') },
    { name: 'upi', account, run: pressInOrder('tabs.profile', 'account.upi.title') },
    { name: 'theme', account, run: pressInOrder('tabs.profile', 'account.theme') },
    { name: 'sign-out', account, run: pressInOrder('tabs.profile', 'account.signOut') },
    {
        name: 'delete-account',
        account,
        replies: { 'GET /wallet': { ...wallet, openClaimCount: 0 } },
        run: pressInOrder('tabs.profile', 'account.deletion.title')
    },
    {
        name: 'delete-account-open-claims',
        account,
        replies: { 'GET /wallet': { ...wallet, openClaimCount: 2 } },
        run: pressInOrder('tabs.profile', 'account.deletion.title')
    }
];
