import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function submitUpiId(upiId) {
    await pressControl('tab', 'Profile');
    await pressButton(/UPI ID/);
    await fillField('Your UPI ID', upiId);
    await fillField('Confirm with your Pinion PIN', '123456');
    await pressButton('Save');
}

it('sends the trimmed id with the PIN', async () => {
    const app = await renderApp();

    await submitUpiId(' ravi.garage@examplebank ');
    await screen.findByText('UPI ID saved');

    expect(app.api.getRequests('PUT /me/upi')[0].body).toEqual({ upiId: 'ravi.garage@examplebank', pin: '123456' });
});

it.each(['9876543210', 'ravi@example.com'])('refuses %j and shows the format', async (text) => {
    await renderApp();

    await submitUpiId(text);

    expect(await screen.findByText(/looks like name@bank/)).toBeVisible();
});

it('removes the saved id when the field is empty', async () => {
    await renderApp({ account: { upiId: 'ravi.garage@examplebank' } });

    await submitUpiId('');

    expect(await screen.findByText('You’ll collect from the distributor')).toBeVisible();
});
