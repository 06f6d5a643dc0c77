import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../src/__tests__/support/actions';
import { submitPinChange, submitSignIn } from '../src/__tests__/support/authActions';
import { addMechanic, earnPoints, getBalance, registerAdmin, signIn } from './support/api';
import { launchApp } from './support/launchApp';

async function addMechanicWithPoints() {
    const admin = await registerAdmin();
    const mechanic = await addMechanic(admin);
    await earnPoints(admin, mechanic, 600);
    return mechanic;
}

async function openDeleteAccount(mechanic) {
    await launchApp(mechanic);
    await pressControl('tab', 'Profile');
    await pressButton('Delete account');
}

async function submitDeletion(pin) {
    await fillField('Confirm with your Pinion PIN', pin);
    await pressButton('Delete my account');
}

it('locks sign-in at the fifth wrong PIN', async () => {
    const { mobile } = await registerAdmin();
    await Promise.allSettled(Array.from({ length: 4 }, () => signIn({ mobile, pin: '000000' })));
    await launchApp();

    await submitSignIn({ mobile, pin: '000000' });

    expect(await screen.findByText(/Too many wrong PINs. Try again after/)).toBeVisible();
});

it('keeps this phone signed in after a PIN change that revokes the earlier token', async () => {
    const mechanic = await addMechanicWithPoints();
    await launchApp(mechanic);

    await submitPinChange({ currentPin: mechanic.pin, newPin: '246810' });
    await screen.findByText('PIN changed');
    await pressButton('Edit profile');
    await pressButton('Save');

    expect(await screen.findByText('Profile saved')).toBeVisible();
    await expect(getBalance(mechanic)).rejects.toThrow('returned 401');
});

describe('Delete account', () => {
    it('deletes the account after showing the forfeited points', async () => {
        const mechanic = await addMechanicWithPoints();
        await openDeleteAccount(mechanic);
        await screen.findByText('You will lose 600 points');

        await submitDeletion(mechanic.pin);

        expect(await screen.findByText('Your account has been deleted.')).toBeVisible();
        await expect(signIn(mechanic)).rejects.toThrow('invalid_credentials');
    });

    it('keeps the account after a wrong PIN', async () => {
        const mechanic = await addMechanicWithPoints();
        await openDeleteAccount(mechanic);

        await submitDeletion('000000');

        expect(await screen.findByText('Wrong PIN.')).toBeVisible();
        expect(await getBalance(mechanic)).toBe(600);
    });

    it('is unavailable while a claim is open', async () => {
        const mechanic = await addMechanicWithPoints();
        await mechanic.api.POST('/claims', { body: { points: 500 } });

        await openDeleteAccount(mechanic);

        expect(await screen.findByText('You have an open claim')).toBeVisible();
    });
});
