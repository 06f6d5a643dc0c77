import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { replyWithError } from '../../../../dev/api/replies';
import { pressButton } from '../../support/actions';
import { submitSignIn } from '../../support/authActions';
import { renderApp } from '../../support/renderApp';

const PIN = '739104';

async function renderAwaitingApproval() {
    const app = await renderApp({
        isSignedIn: false,
        replies: { 'POST /auth/login': replyWithError(403, 'account_pending') }
    });
    await submitSignIn({ pin: PIN });
    await screen.findByRole('heading', { name: 'Awaiting approval' });
    return app;
}

it('says so when the account is still pending', async () => {
    await renderAwaitingApproval();

    await pressButton('Check again');

    expect(await screen.findByText(/Not approved yet/)).toBeVisible();
});

it.each([
    ['the button', () => pressButton('Check again')],
    ['a push message', (app) => app.push.emitMessage({ title: 'Approved', body: '' })],
    ['a return to the foreground', (app) => app.setAppState('active')]
])('signs an approved account in after %s', async (_description, triggerCheck) => {
    const app = await renderAwaitingApproval();
    app.api.resetReply('POST /auth/login');

    await triggerCheck(app);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

it('shows the reason once the account is rejected', async () => {
    const app = await renderAwaitingApproval();
    app.api.setReply('POST /auth/login', replyWithError(403, 'account_rejected', { reason: 'Outside our area' }));

    await pressButton('Check again');

    expect(await screen.findByText('Outside our area')).toBeVisible();
});

it('stops checking automatically once the PIN is refused', async () => {
    const app = await renderAwaitingApproval();
    app.api.setReply('POST /auth/login', replyWithError(401, 'invalid_credentials'));
    await app.setAppState('active');
    await screen.findByText(/Wrong mobile number or PIN/);
    const expectedRequestCount = app.api.getRequests('POST /auth/login').length;

    await app.setAppState('active');

    expect(app.api.getRequests('POST /auth/login')).toHaveLength(expectedRequestCount);
});

it('keeps the PIN out of storage', async () => {
    await renderAwaitingApproval();

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(storedEntries)).not.toContain(PIN);
});
