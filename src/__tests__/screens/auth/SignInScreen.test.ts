import { screen } from '@testing-library/react-native';

import { neverRespond, replyWithError } from '../../../../dev/api/replies';
import { pressButton, pressControl } from '../../support/actions';
import { submitSignIn } from '../../support/authActions';
import { renderApp } from '../../support/renderApp';

function renderSignIn(loginReply?) {
    return renderApp({ isSignedIn: false, replies: loginReply && { 'POST /auth/login': loginReply } });
}

it.each([
    ['mechanic', 'Leaderboard'],
    ['admin', 'Batches']
])('opens the tabs of the %s role', async (role, expectedTab) => {
    await renderApp({ role, isSignedIn: false });

    await submitSignIn();

    expect(await screen.findByRole('tab', { name: expectedTab })).toBeVisible();
});

it('sends the normalised mobile with the push token and language', async () => {
    const app = await renderApp({ isSignedIn: false, pushToken: 'push-token' });

    await submitSignIn({ mobile: '+91 98000-00002', pin: '000123' });
    await screen.findByRole('tab', { name: 'Home' });

    expect(app.api.getRequests('POST /auth/login')[0].body).toEqual({
        mobile: '9800000002',
        pin: '000123',
        pushToken: 'push-token',
        language: 'en'
    });
});

it('shows each validation error without sending a request', async () => {
    const app = await renderSignIn();

    await submitSignIn({ mobile: '98000', pin: '12' });

    expect(await screen.findByText('Enter a 10-digit mobile number.')).toBeVisible();
    expect(screen.getByText('Enter all 6 digits.')).toBeVisible();
    expect(app.api.getRequests('POST /auth/login')).toHaveLength(0);
});

it('keeps the mobile and clears the PIN after a wrong PIN', async () => {
    await renderSignIn(replyWithError(401, 'invalid_credentials'));

    await submitSignIn({ mobile: '9800000002' });

    expect(await screen.findByText(/Wrong mobile number or PIN/)).toBeVisible();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('9800000002');
    expect(screen.getByLabelText('6-digit PIN')).toHaveDisplayValue('');
});

it('shows when a lock ends, in the distributor’s time zone', async () => {
    await renderSignIn(replyWithError(423, 'sign_in_locked', { retryAt: '2099-01-08T04:15:00Z' }));

    await submitSignIn();

    expect(await screen.findByText(/Too many wrong PINs.*9:45\sam/)).toBeVisible();
});

it('shows a rejected account its reason', async () => {
    await renderSignIn(replyWithError(403, 'account_rejected', { reason: 'Outside our area' }));

    await submitSignIn();

    expect(await screen.findByText('Outside our area')).toBeVisible();
});

it('sends one request for a second tap', async () => {
    const app = await renderSignIn(neverRespond);

    await submitSignIn();
    await app.user.press(await screen.findByRole('button', { name: 'Sign in', busy: true }));

    expect(app.api.getRequests('POST /auth/login')).toHaveLength(1);
});

it('offers a call to the distributor for a forgotten PIN', async () => {
    const app = await renderSignIn();

    await pressButton('Forgot PIN?');
    await pressButton('Call distributor');

    expect(app.openedUrls).toEqual(['tel:9000000099']);
});

it('keeps a language that was selected before sign-in across a restart', async () => {
    const app = await renderSignIn();

    await pressButton('Language');
    await pressControl('radio', 'हिन्दी');
    await app.restart();

    expect(await screen.findByRole('button', { name: 'साइन इन करें' })).toBeVisible();
});
