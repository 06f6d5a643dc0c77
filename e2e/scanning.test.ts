import { screen } from '@testing-library/react-native';

import { pressButton } from '../src/__tests__/support/actions';
import { findHomeBalance, submitShortCode } from '../src/__tests__/support/mechanicActions';
import {
    addMechanic,
    createBatch,
    getBalance,
    getQrPayload,
    registerAccount,
    registerAdmin,
    signIn
} from './support/api';
import { launchApp } from './support/launchApp';

async function createMechanicAndCodes() {
    const admin = await registerAdmin();
    const mechanic = await addMechanic(admin);
    const { codes } = await createBatch(admin, { partName: 'Front brake pad set', pointsEach: 50 });
    return { admin, mechanic, codes };
}

async function launchScan(mechanic) {
    const app = await launchApp(mechanic);
    await findHomeBalance('0');
    await pressButton('Scan a part');
    return app;
}

it('acceptance check 5: shows "+50 points" for an unclaimed code, and balance and month points rise by 50', async () => {
    const { mechanic, codes } = await createMechanicAndCodes();
    const app = await launchScan(mechanic);

    await app.scanCode(getQrPayload(codes[0]));

    expect(await screen.findByText('+50 points')).toBeOnTheScreen();
    expect(screen.getByText('Front brake pad set')).toBeOnTheScreen();
    expect(await findHomeBalance('50')).toBeOnTheScreen();
    expect(await screen.findByLabelText('This month: 50')).toBeOnTheScreen();
});

it('acceptance check 7: raises the referrer’s balance by 100 at the first scan, and only then', async () => {
    const { admin, mechanic: referrer, codes } = await createMechanicAndCodes();
    const applicant = await registerAccount({ referralCode: referrer.referralCode });
    await admin.api.POST('/admin/mechanics/{id}/approve', { params: { path: { id: applicant.id } } });
    const app = await launchScan(await signIn(applicant));
    app.screenReader.setEnabled(true);
    expect(await getBalance(referrer)).toBe(0);

    await app.scanCode(getQrPayload(codes[0]));
    await pressButton('Scan another');
    expect(await getBalance(referrer)).toBe(100);

    await app.scanCode(getQrPayload(codes[1]));
    await screen.findByText('+50 points');
    await launchApp(referrer);
    expect(await findHomeBalance('100')).toBeOnTheScreen();
    expect(await screen.findAllByText('Referral bonus')).toHaveLength(1);
});

it('acceptance check 11: shows an offline message, leaves the balance unchanged, and sends nothing on reconnection', async () => {
    const { mechanic, codes } = await createMechanicAndCodes();
    const app = await launchScan(mechanic);

    await app.setOnline(false);
    await app.scanCode(getQrPayload(codes[0]));
    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();

    await app.setOnline(true);
    await pressButton('Close');
    expect(await findHomeBalance('0')).toBeOnTheScreen();

    // This list is first requested after the reconnection, so it would contain a scan that had been queued.
    await pressButton('History');
    expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
    expect(await getBalance(mechanic)).toBe(0);
});

it('credits a scan once when its response is lost and the mechanic retries', async () => {
    const { mechanic, codes } = await createMechanicAndCodes();
    const app = await launchScan(mechanic);
    app.loseNextResponse('POST /scan');

    await app.scanCode(getQrPayload(codes[0]));
    await screen.findByText('Not confirmed yet');
    await pressButton('Retry');

    expect(await screen.findByText('+50 points')).toBeOnTheScreen();
    expect(await getBalance(mechanic)).toBe(50);
});

it('credits a short code that is typed in lower case', async () => {
    const { mechanic, codes } = await createMechanicAndCodes();
    await launchScan(mechanic);

    await submitShortCode(codes[0].shortCode.toLowerCase());

    expect(await screen.findByText('+50 points')).toBeOnTheScreen();
    expect(await getBalance(mechanic)).toBe(50);
});
