import { screen } from '@testing-library/react-native';

import { replyWithError } from '../../../../dev/api/replies';
import { submitNewMechanic } from '../../support/adminActions';
import { renderApp } from '../../support/renderApp';

const ADD_ROUTE = 'POST /admin/mechanics';

it('adds a mechanic from a name, a mobile as copied from contacts, and a PIN', async () => {
    const app = await renderApp({ role: 'admin' });

    await submitNewMechanic({ name: 'Amit Pawar', mobile: '+91 98765-01234', pin: '012345' });

    await screen.findByText('Amit Pawar can sign in now');
    expect(app.api.getRequests(ADD_ROUTE)).toMatchObject([
        { body: { name: 'Amit Pawar', mobile: '9876501234', pin: '012345' } }
    ]);
});

it('sends nothing while the PIN is incomplete', async () => {
    const app = await renderApp({ role: 'admin' });

    await submitNewMechanic({ pin: '123' });

    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(app.api.getRequests(ADD_ROUTE)).toEqual([]);
});

it('keeps the input when the mobile is taken', async () => {
    await renderApp({ role: 'admin', replies: { [ADD_ROUTE]: replyWithError(409, 'mobile_taken') } });

    await submitNewMechanic({ name: 'Amit Pawar' });

    expect(await screen.findByText('This mobile number already has an account.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Amit Pawar');
});
