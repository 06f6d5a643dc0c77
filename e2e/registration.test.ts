import { screen, waitFor, within } from '@testing-library/react-native';

import { fillField, pressButton } from '../src/__tests__/support/actions';
import { fillRegistration, submitSignIn } from '../src/__tests__/support/authActions';
import { addMechanic, registerAccount, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';
import { getBaseUrl } from './support/testServer';

async function fetchPushTitles(pushToken) {
    const response = await fetch(`${getBaseUrl()}/dev/pushes?pushToken=${pushToken}`);
    return (await response.json()).items.map(({ title }) => title);
}

it('acceptance check 1: makes the first account the admin, with all counts at 0', async () => {
    await launchApp();

    await fillRegistration();
    await pressButton('Create account');

    for (const name of ['Pending registrations', 'Open claims', 'Open fraud alerts', 'Today’s scans']) {
        expect(within(await screen.findByRole('button', { name })).getByText('0')).toBeVisible();
    }
});

it('acceptance check 2: shows a referred registration as awaiting approval, and in the Pending list', async () => {
    const admin = await registerAdmin();
    const referrer = await addMechanic(admin, { name: 'Ravi Kumar' });
    await launchApp();

    await pressButton('Register');
    await fillRegistration({ name: 'Salim Qureshi' });
    await fillField(/Referral code/, referrer.referralCode);
    await pressButton('Register');
    expect(await screen.findByRole('heading', { name: 'Awaiting approval' })).toBeVisible();

    await launchApp(admin);
    await pressButton('Pending registrations');
    expect(await screen.findByText('Salim Qureshi')).toBeVisible();
    expect(screen.getByText('Referred by Ravi Kumar')).toBeVisible();
});

it('acceptance check 3: sends a push on approval, and the mechanic signs in to 0 points', async () => {
    const admin = await registerAdmin();
    const mechanic = await registerAccount({ pushToken: 'mechanic-phone' });
    await launchApp(admin);

    await pressButton('Pending registrations');
    await pressButton(/^Approve/);
    await waitFor(async () =>
        expect(await fetchPushTitles('mechanic-phone')).toEqual([expect.stringMatching(/approved/i)])
    );

    await launchApp();
    await submitSignIn(mechanic);
    expect(await screen.findByLabelText(/^Wallet balance.* 0 points/)).toBeVisible();
});

it('opens Home by itself when the approval push arrives', async () => {
    const admin = await registerAdmin();
    const mechanic = await registerAccount();
    await launchApp();
    await submitSignIn(mechanic);
    await screen.findByRole('heading', { name: 'Awaiting approval' });

    await admin.api.POST('/admin/mechanics/{id}/approve', { params: { path: { id: mechanic.id } } });

    expect(await screen.findByText('Wallet balance')).toBeVisible();
});
