import { fillField, pressButton, pressControl } from './actions';

export async function openMechanicList(listName: string) {
    await pressControl('tab', 'Mechanics');
    await pressControl('tab', new RegExp(`^${listName}`));
}

export async function openMechanic(name: string, listName = 'Active') {
    await openMechanicList(listName);
    await pressButton(name);
}

export async function openMechanicAction(name: string, actionName: string, listName = 'Active') {
    await openMechanic(name, listName);
    await pressControl('tab', 'Manage');
    await pressButton(actionName);
}

export async function submitNewMechanic({ name = 'Amit Pawar', mobile = '9876501234', pin = '246810' } = {}) {
    await pressControl('tab', 'Mechanics');
    await pressButton('Add mechanic');
    await fillField('Full name', name);
    await fillField('Mobile number', mobile);
    await fillField('6-digit PIN', pin);
    await pressButton('Add mechanic');
}

/** Starts on the open Adjust points sheet. Negative `points` debit. */
export async function submitAdjustment(points: number, reason: string) {
    const direction = points < 0 ? 'Deduct' : 'Add';
    await pressControl('tab', direction);
    await fillField('Points', String(Math.abs(points)));
    await fillField('Reason', reason);
    await pressButton(new RegExp(`^${direction} .*points$`));
}

/** Settles the last open claim in the list. */
export async function submitPayment(note = '') {
    await pressControl('tab', 'Claims');
    await pressButton('Mark paid');
    await fillField('Note (optional)', note);
    await pressButton('Mark paid');
}

export async function submitClaimRejection(reason: string) {
    await pressControl('tab', 'Claims');
    await pressButton('Reject');
    await fillField('Reason', reason);
    await pressButton('Reject claim');
}
