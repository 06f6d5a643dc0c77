import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../src/__tests__/support/actions';
import { openMechanicAction, submitAdjustment } from '../src/__tests__/support/adminActions';
import { findHomeBalance } from '../src/__tests__/support/mechanicActions';
import { addMechanic, earnPoints, getBalance, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

let mechanic;
let adminApp;

beforeEach(async () => {
    const admin = await registerAdmin();
    mechanic = await addMechanic(admin);
    await earnPoints(admin, mechanic, 200);
    adminApp = await launchApp(admin);
    await openMechanicAction(mechanic.name, 'Adjust points');
});

it('credits an opening balance that the mechanic sees with its reason', async () => {
    await submitAdjustment(1200, 'Balance from the paper register');
    await screen.findByLabelText('Wallet balance: 1,400');

    await launchApp(mechanic);
    expect(await findHomeBalance('1,400')).toBeOnTheScreen();
    await pressControl('tab', 'History');
    expect(await screen.findByText('Balance from the paper register')).toBeOnTheScreen();
});

it('debits points without changing month points', async () => {
    await submitAdjustment(-150, 'Labels from unsold stock');
    await screen.findByLabelText('Wallet balance: 50');

    const { data: wallet } = await mechanic.api.GET('/wallet');
    expect(wallet).toMatchObject({ balance: 50, monthPoints: 200 });
});

it('refuses a debit that exceeds the balance', async () => {
    await submitAdjustment(-201, 'Labels from unsold stock');

    expect(await screen.findByText('The wallet doesn’t have that many points.')).toBeOnTheScreen();
    expect(await getBalance(mechanic)).toBe(200);
});

it('credits once when the response is lost and the admin submits again', async () => {
    adminApp.loseNextResponse(`POST /admin/mechanics/${mechanic.id}/adjustments`);
    await submitAdjustment(300, 'Opening balance');
    await screen.findByText(/didn’t confirm/);

    await pressButton('Add 300 points');

    await screen.findByText('The balance is now 500');
    expect(await getBalance(mechanic)).toBe(500);
});
