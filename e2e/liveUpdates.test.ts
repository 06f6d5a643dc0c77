import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../src/__tests__/support/actions';
import { addMechanic, earnPoints, registerAccount, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

// Without a push token, only the WebSocket can refresh the app.
const withoutPush = { hasPushToken: false };

describe('live updates', () => {
    it('shows a payment in the open claim history', async () => {
        const admin = await registerAdmin();
        const mechanic = await addMechanic(admin);
        await earnPoints(admin, mechanic, 600);
        const { data: claim } = await mechanic.api.POST('/claims', { body: { points: 500 } });
        await launchApp(mechanic, withoutPush);
        await pressControl('tab', /History/);
        await pressControl('tab', 'Claims');
        await screen.findByText(/500/);

        await admin.api.POST('/admin/claims/{id}/pay', {
            params: { path: { id: claim.id } },
            body: { note: 'UPI 4471' }
        });

        expect(await screen.findByText(/UPI 4471/)).toBeVisible();
    });

    it('shows a registration on the bell and in the inbox of the admin', async () => {
        await launchApp(await registerAdmin(), withoutPush);
        await pressButton('Notifications');
        await pressButton('Back to Home');

        await registerAccount({ name: 'Gopal Sutar' });

        await pressButton('Notifications, 1 unread');
        expect(await screen.findByText('Gopal Sutar asked to join.')).toBeVisible();
    });

    it('shows a suspension on Home', async () => {
        const admin = await registerAdmin();
        const mechanic = await addMechanic(admin);
        await earnPoints(admin, mechanic, 50);
        await launchApp(mechanic, withoutPush);
        await screen.findByText('Front brake pad set');

        await admin.api.POST('/admin/mechanics/{id}/suspend', {
            params: { path: { id: mechanic.id } },
            body: { reason: 'Unsold stock was scanned' }
        });

        expect(await screen.findByText(/Unsold stock was scanned/)).toBeVisible();
    });

    it('returns to Sign in when the admin resets the PIN', async () => {
        const admin = await registerAdmin();
        const mechanic = await addMechanic(admin);
        await launchApp(mechanic, withoutPush);
        await pressButton('Notifications');
        await screen.findByText('No notifications yet');

        await admin.api.POST('/admin/mechanics/{id}/reset-pin', {
            params: { path: { id: mechanic.id } },
            body: { pin: '905172' }
        });

        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
    });
});
