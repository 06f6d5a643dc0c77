import { screen } from '@testing-library/react-native';

import { mechanicUser } from '../../../../dev/api/fixtures/accounts';
import { replyWithError } from '../../../../dev/api/replies';
import { submitPinChange } from '../../support/authActions';
import { renderApp } from '../../support/renderApp';

it('stores the token that replaces the revoked one', async () => {
    const app = await renderApp({ replies: { 'PUT /me/pin': { user: mechanicUser, sessionToken: 'new-token' } } });

    await submitPinChange({ currentPin: '123456', newPin: '654321' });
    await screen.findByText('PIN changed');

    expect(await app.tokenStorage.readToken()).toBe('new-token');
});

it('names a wrong current PIN', async () => {
    const fieldErrors = { currentPin: 'wrong_pin' };
    await renderApp({ replies: { 'PUT /me/pin': replyWithError(400, 'validation_failed', { fieldErrors }) } });

    await submitPinChange({ currentPin: '000000', newPin: '654321' });

    expect(await screen.findByText('Wrong PIN.')).toBeVisible();
});
