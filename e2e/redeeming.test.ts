import { screen } from '@testing-library/react-native';

import { pressButton } from '../src/__tests__/support/actions';
import { reviewClaim, submitClaim } from '../src/__tests__/support/mechanicActions';
import { addMechanic, earnPoints, getBalance, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

async function createMechanicWith600Points() {
    const admin = await registerAdmin();
    const mechanic = await addMechanic(admin);
    await earnPoints(admin, mechanic, 600);
    return { admin, mechanic };
}

it('creates one claim when its response is lost and the mechanic retries', async () => {
    const { mechanic } = await createMechanicWith600Points();
    const app = await launchApp(mechanic);
    app.loseNextResponse('POST /claims');

    await submitClaim('500');
    await screen.findByText('Not confirmed yet');
    await pressButton('Retry');
    await pressButton('My claims');

    expect(await screen.findAllByText('−500')).toHaveLength(1);
    expect(await getBalance(mechanic)).toBe(100);
});

it('leaves 100 of 600 points when two phones each confirm a claim of 500', async () => {
    const { mechanic } = await createMechanicWith600Points();
    await launchApp(mechanic);

    await reviewClaim('500');
    await mechanic.api.POST('/claims', { body: { points: 500 } });
    await pressButton('Send claim');
    await screen.findByText('The wallet doesn’t have that many points. No points were taken.');
    await pressButton('Back to Redeem');

    expect(await screen.findByText('100 of 500 points')).toBeOnTheScreen();
    expect(screen.getByText('500 points awaiting payment')).toBeOnTheScreen();
});

it('keeps the rank of a mechanic whose balance drops below another’s by redeeming', async () => {
    const { admin, mechanic } = await createMechanicWith600Points();
    await earnPoints(admin, await addMechanic(admin, { name: 'Anil Kadam' }), 400);
    await launchApp(mechanic);

    await submitClaim('500');
    await pressButton('Done');

    expect(await screen.findByText('500 points in open claims')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank: #1')).toBeOnTheScreen();
});
