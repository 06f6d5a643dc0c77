import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../src/__tests__/support/actions';
import { openMechanicAction, submitNewMechanic } from '../src/__tests__/support/adminActions';
import { submitSignIn } from '../src/__tests__/support/authActions';
import { findHomeBalance } from '../src/__tests__/support/mechanicActions';
import { addMechanic, earnPoints, getBalance, registerAdmin, signIn } from './support/api';
import { launchApp } from './support/launchApp';

const NEW_PIN = '246810';

let admin;

beforeEach(async () => {
    admin = await registerAdmin();
});

it('acceptance check 12: a mechanic added by the admin signs in straight to Home', async () => {
    const credentials = { mobile: '9876501234', pin: NEW_PIN };
    await launchApp(admin);
    await submitNewMechanic({ name: 'Amit Pawar', ...credentials });
    await screen.findByRole('heading', { name: 'Amit Pawar' });

    await launchApp();
    await submitSignIn(credentials);

    expect(await findHomeBalance('0')).toBeOnTheScreen();
});

describe('PIN recovery', () => {
    async function resetPin(mechanic) {
        await launchApp(admin);
        await openMechanicAction(mechanic.name, 'Reset PIN');
        await fillField('New PIN', NEW_PIN);
        await pressButton('Set new PIN');
        await screen.findByText(/can sign in with the new PIN/);
    }

    async function lockSignIn({ mobile }) {
        for (const expectedStatus of [401, 401, 401, 401, 423]) {
            await expect(signIn({ mobile, pin: '000000' })).rejects.toThrow(`returned ${expectedStatus}`);
        }
    }

    it('offers a call to the support phone from "Forgot PIN?"', async () => {
        await admin.api.PATCH('/admin/settings', { body: { supportPhone: '9811122233' } });
        const app = await launchApp();

        await pressButton('Forgot PIN?');
        await pressButton('Call distributor');

        expect(app.openedUrls).toEqual(['tel:9811122233']);
    });

    it('returns a locked-out mechanic to their balance', async () => {
        const mechanic = await addMechanic(admin);
        await earnPoints(admin, mechanic, 600);
        await lockSignIn(mechanic);

        await resetPin(mechanic);

        await launchApp();
        await submitSignIn({ mobile: mechanic.mobile, pin: NEW_PIN });
        expect(await findHomeBalance('600')).toBeOnTheScreen();
    });

    it('revokes the earlier PIN and token', async () => {
        const mechanic = await addMechanic(admin);

        await resetPin(mechanic);

        await expect(signIn(mechanic)).rejects.toThrow('invalid_credentials');
        await expect(getBalance(mechanic)).rejects.toThrow('unauthorized');
    });
});

it('moves sign-in to a corrected mobile, with the same PIN and balance', async () => {
    const mechanic = await addMechanic(admin);
    await earnPoints(admin, mechanic, 600);
    await launchApp(admin);
    await openMechanicAction(mechanic.name, 'Correct mobile number');
    await fillField('Mobile number', '98765 01234');
    await pressButton('Save');
    await screen.findByText('98765 01234');

    await launchApp();
    await submitSignIn({ mobile: '9876501234', pin: mechanic.pin });

    expect(await findHomeBalance('600')).toBeOnTheScreen();
});
