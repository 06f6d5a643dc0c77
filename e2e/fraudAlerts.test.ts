import { screen } from '@testing-library/react-native';

import { pressButton } from '../src/__tests__/support/actions';
import { addMechanic, claimCode, createBatch, getBalance, getQrPayload, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

it('acceptance check 6: refuses a second mechanic’s scan and shows the admin a repeat claim', async () => {
    const admin = await registerAdmin();
    const firstMechanic = await addMechanic(admin, { name: 'Ravi Kumar' });
    const secondMechanic = await addMechanic(admin, { name: 'Farhan Ali' });
    const { codes } = await createBatch(admin);
    await claimCode(firstMechanic, codes[0]);

    const app = await launchApp(secondMechanic);
    await pressButton('Scan a part');
    await app.scanCode(getQrPayload(codes[0]));
    expect(await screen.findByText('Already claimed')).toBeVisible();
    expect(await getBalance(secondMechanic)).toBe(0);

    await launchApp(admin);
    await pressButton('Open fraud alerts');
    expect(await screen.findByText(/Two mechanics scanned the same label/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Ravi Kumar' })).toHaveTextContent(/Got the points/);
    expect(screen.getByRole('button', { name: 'Farhan Ali' })).toHaveTextContent(/Scanned later/);
});
