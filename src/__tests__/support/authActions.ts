import { fillField, pressButton, pressControl } from './actions';

export async function submitSignIn({ mobile = '9800000002', pin = '123456' } = {}) {
    await fillField('Mobile number', mobile);
    await fillField('6-digit PIN', pin);
    await pressButton('Sign in');
}

/** Fills the fields that Register and first-account set-up share. */
export async function fillRegistration({ name = 'Salim Qureshi', mobile = '9876543210', pin = '482913' } = {}) {
    await fillField('Full name', name);
    await fillField('Mobile number', mobile);
    await fillField(/^(Shop|Business) name$/, 'Qureshi Bike Point');
    await fillField('City', 'Pune');
    await fillField('Choose a 6-digit PIN', pin);
    await fillField('Enter the PIN again', pin);
}

/** Starts on Profile or More. */
export async function confirmSignOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
}

export async function submitPinChange({ currentPin, newPin }) {
    await pressControl('tab', 'Profile');
    await pressButton('Change PIN');
    await fillField('Current PIN', currentPin);
    await fillField('New PIN', newPin);
    await fillField('Enter the new PIN again', newPin);
    await pressButton('Save new PIN');
}
