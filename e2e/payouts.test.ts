import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../src/__tests__/support/actions';
import { submitClaimRejection, submitPayment } from '../src/__tests__/support/adminActions';
import { findHomeBalance, submitClaim } from '../src/__tests__/support/mechanicActions';
import { addMechanic, earnPoints, getBalance, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

let admin;
let mechanic;

beforeEach(async () => {
    admin = await registerAdmin();
    mechanic = await addMechanic(admin, { name: 'Ravi Kumar' });
    await earnPoints(admin, mechanic, 600);
});

async function createClaim() {
    const { data: claim } = await mechanic.api.POST('/claims', { body: { points: 500 } });
    return claim;
}

it('acceptance check 8: redeeming 500 of 600 points leaves 100, and rejection returns the balance to 600', async () => {
    await launchApp(mechanic);
    await submitClaim('500');
    await pressButton('Done');
    expect(await findHomeBalance('100')).toBeOnTheScreen();

    await launchApp(admin);
    await submitClaimRejection('Sent by mistake');
    await screen.findByText('Nothing to pay');

    await launchApp(mechanic);
    expect(await findHomeBalance('600')).toBeOnTheScreen();
});

it('pays the rupee value of a claim to the saved UPI id, and shows the mechanic the note', async () => {
    await admin.api.PATCH('/admin/settings', { body: { paisePerPoint: 25 } });
    await launchApp(mechanic);
    await pressControl('tab', 'Profile');
    await pressButton(/UPI ID/);
    await fillField('Your UPI ID', 'ravi.garage@examplebank');
    await fillField('Confirm with your Pinion PIN', mechanic.pin);
    await pressButton('Save');
    await pressControl('tab', 'Home');
    await submitClaim('500');
    await pressButton('Done');

    await launchApp(admin);
    await pressControl('tab', 'Claims');
    expect(await screen.findByText('₹125')).toBeOnTheScreen();
    expect(screen.getByText('ravi.garage@examplebank')).toBeOnTheScreen();
    await submitPayment('UPI ref 4471');
    await screen.findByText('Nothing to pay');

    await launchApp(mechanic);
    await pressControl('tab', 'History');
    await pressControl('tab', 'Claims');
    expect(await screen.findByText('UPI ref 4471')).toBeOnTheScreen();
});

it('keeps the amount and destination of a claim after both change, and warns the admin', async () => {
    await admin.api.PATCH('/admin/settings', { body: { paisePerPoint: 25 } });
    await mechanic.api.PUT('/me/upi', { body: { upiId: 'first@examplebank', pin: mechanic.pin } });
    await createClaim();
    await admin.api.PATCH('/admin/settings', { body: { paisePerPoint: 100 } });
    await mechanic.api.PUT('/me/upi', { body: { upiId: 'second@examplebank', pin: mechanic.pin } });

    await launchApp(admin);
    await pressControl('tab', 'Claims');

    expect(await screen.findByText('₹125')).toBeOnTheScreen();
    expect(screen.getByText('first@examplebank')).toBeOnTheScreen();
    expect(screen.getByText('UPI ID changed')).toBeOnTheScreen();
});

it('returns no points for a claim that was paid on another phone while its rejection was typed', async () => {
    const claim = await createClaim();
    await launchApp(admin);
    await pressControl('tab', 'Claims');
    await pressButton('Reject');
    await fillField('Reason', 'Sent by mistake');

    await admin.api.POST('/admin/claims/{id}/pay', { params: { path: { id: claim.id } } });
    await pressButton('Reject claim');

    expect(await screen.findByText(/already settled/)).toBeOnTheScreen();
    expect(await getBalance(mechanic)).toBe(100);
});
