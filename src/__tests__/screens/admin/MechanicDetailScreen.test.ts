import { screen } from '@testing-library/react-native';

import { activeMechanic, flaggedMechanic, suspendedMechanic } from '../../../../dev/api/fixtures/accounts';
import { loseResponse, neverRespond, replyWithError } from '../../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { openMechanic, openMechanicAction, submitAdjustment } from '../../support/adminActions';
import { renderApp } from '../../support/renderApp';

const ADJUST_ROUTE = 'POST /admin/mechanics/{id}/adjustments';

it('shows the balance', async () => {
    await renderApp({ role: 'admin' });

    await openMechanic(activeMechanic.name);

    expect(await screen.findByLabelText('Wallet balance: 2,450')).toBeOnTheScreen();
});

it('shows a dash, not zero, for month points that failed to load', async () => {
    await renderApp({ role: 'admin', replies: { 'GET /admin/mechanics/{id}/wallet': loseResponse } });

    await openMechanic(activeMechanic.name);

    expect(await screen.findByLabelText('This month: –')).toBeOnTheScreen();
});

it.each([
    ['History', 'Opening balance'],
    ['Claims', 'Collects in person'],
    ['Alerts · 2', 'https://parts.example.com/p/88213']
])('shows the section %s', async (sectionName, expectedText) => {
    await renderApp({ role: 'admin' });
    await openMechanic(flaggedMechanic.name);

    await pressControl('tab', sectionName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows a claim as paid before the refetch answers', async () => {
    const app = await renderApp({ role: 'admin' });
    await openMechanic(flaggedMechanic.name);
    await pressControl('tab', 'Claims');
    await pressButton('Mark paid');
    app.api.setReply('GET /admin/claims', neverRespond);

    await pressButton('Mark paid');

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

it('returns from the referrer to the referred mechanic', async () => {
    await renderApp({ role: 'admin' });
    await openMechanic('Salim Qureshi', 'Pending');
    await pressButton('Referred by');
    await screen.findByLabelText('Wallet balance: 2,450');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Salim Qureshi' })).toBeOnTheScreen();
});

it('offers no action on a deleted account', async () => {
    const deletedMechanic = { ...activeMechanic, status: 'deleted', name: '', mobile: '' };
    await renderApp({ role: 'admin', replies: { 'GET /admin/mechanics/{id}': deletedMechanic } });
    await openMechanic(activeMechanic.name);

    await pressControl('tab', 'Manage');

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

it('shows a suspension with its reason before the refetch answers', async () => {
    const app = await renderApp({ role: 'admin' });
    await openMechanicAction(activeMechanic.name, 'Suspend');
    app.api.setReply('GET /admin/mechanics/{id}', neverRespond);

    await fillField('Reason (optional)', 'Scanned unsold stock');
    await pressButton('Suspend mechanic');

    expect(await screen.findByText('Scanned unsold stock')).toBeOnTheScreen();
});

it('reactivates a suspended mechanic', async () => {
    const app = await renderApp({ role: 'admin' });
    await openMechanicAction(suspendedMechanic.name, 'Reactivate', 'Suspended');

    await pressButton('Reactivate mechanic');

    await screen.findByText('Vikram Bhosale is active again');
    expect(app.api.getRequests('POST /admin/mechanics/{id}/reactivate')).toMatchObject([{ id: suspendedMechanic.id }]);
});

it('refuses to correct a mobile to one that is taken', async () => {
    await renderApp({ role: 'admin', replies: { 'PATCH /admin/mechanics/{id}': replyWithError(409, 'mobile_taken') } });
    await openMechanicAction(activeMechanic.name, 'Correct mobile number');

    await fillField('Mobile number', flaggedMechanic.mobile);
    await pressButton('Save');

    expect(await screen.findByText('This mobile number already has an account.')).toBeOnTheScreen();
});

it('keeps a new PIN that could not be sent offline', async () => {
    const app = await renderApp({ role: 'admin' });
    await openMechanicAction(activeMechanic.name, 'Reset PIN');
    await app.setOnline(false);

    await fillField('New PIN', '246810');
    await pressButton('Set new PIN');

    expect(await screen.findByText(/nothing was sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New PIN')).toHaveDisplayValue('246810');
});

describe('adjusting points', () => {
    it.each([
        ['Add', '1,000', 'The balance goes from 2,450 to 3,450.'],
        ['Deduct', '2450', 'The balance goes from 2,450 to 0.'],
        ['Deduct', '2451', 'You can deduct at most 2,450.']
    ])('previews %s %s', async (direction, points, expectedText) => {
        await renderApp({ role: 'admin' });
        await openMechanicAction(activeMechanic.name, 'Adjust points');

        await pressControl('tab', direction);
        await fillField('Points', points);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        [0, 'Opening balance', 'Enter a whole number from 1 to 10,00,000.'],
        [300, ' ', 'Please fill this in.']
    ])('sends nothing for %d points with the reason "%s"', async (points, reason, expectedError) => {
        const app = await renderApp({ role: 'admin' });
        await openMechanicAction(activeMechanic.name, 'Adjust points');

        await submitAdjustment(points, reason);

        expect(await screen.findByText(expectedError)).toBeOnTheScreen();
        expect(app.api.getRequests(ADJUST_ROUTE)).toEqual([]);
    });
});
