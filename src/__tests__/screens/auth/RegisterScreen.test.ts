import { screen } from '@testing-library/react-native';

import { distributor } from '../../../../dev/api/fixtures/accounts';
import { replyWithError } from '../../../../dev/api/replies';
import { fillField, pressButton } from '../../support/actions';
import { fillRegistration } from '../../support/authActions';
import { renderApp } from '../../support/renderApp';

async function renderFilledForm(replies?) {
    const app = await renderApp({ isSignedIn: false, replies });
    await pressButton('Register');
    await fillRegistration();
    return app;
}

it('opens on first-account set-up in an empty system', async () => {
    await renderApp({ isSignedIn: false, replies: { 'GET /distributor': { ...distributor, isSetUp: false } } });

    expect(await screen.findByRole('heading', { name: 'Set up your distributorship' })).toBeVisible();
    expect(screen.queryByLabelText(/Referral code/)).toBeNull();
});

it('refuses two different PINs', async () => {
    await renderFilledForm();

    await fillField('Enter the PIN again', '000000');
    await pressButton('Register');

    expect(await screen.findByText('The two PINs don’t match.')).toBeVisible();
});

it('explains an unknown referral code', async () => {
    const fieldErrors = { referralCode: 'unknown_referral_code' };
    await renderFilledForm({ 'POST /auth/register': replyWithError(400, 'validation_failed', { fieldErrors }) });

    await fillField(/Referral code/, 'ABCDEF');
    await pressButton('Register');

    expect(await screen.findByText(/No active mechanic has this code/)).toBeVisible();
});

it('explains a mobile that is already registered', async () => {
    await renderFilledForm({ 'POST /auth/register': replyWithError(409, 'mobile_taken') });

    await pressButton('Register');

    expect(await screen.findByText('This mobile number already has an account.')).toBeVisible();
});

it('keeps the input when the phone is offline', async () => {
    const app = await renderFilledForm();
    await app.setOnline(false);

    await pressButton('Register');

    expect(await screen.findByText(/nothing was sent/)).toBeVisible();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Salim Qureshi');
});

it('keeps the input when the user declines to discard it', async () => {
    await renderFilledForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Salim Qureshi');
});

it('returns to Sign in when the user discards the input', async () => {
    await renderFilledForm();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
});
