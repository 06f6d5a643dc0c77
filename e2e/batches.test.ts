import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../src/__tests__/support/actions';
import { openBatch, openFromMore, openNewBatch, openVoidBatchSheet } from '../src/__tests__/support/inventoryActions';
import { formatShortCode } from '../src/utils/labelCode';
import { addMechanic, claimCode, createBatch, getBalance, getQrPayload, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

it('acceptance check 4: creates a batch of 10 codes at 50 points, each unclaimed and with a unique token', async () => {
    const admin = await registerAdmin();
    await launchApp(admin);

    await openNewBatch();
    await pressButton(/Choose a part/);
    await pressButton('New part');
    await fillField('Part name', 'Front brake pad set');
    await fillField('SKU', 'BP-2041');
    await pressButton('Save part');
    await fillField('Points per code', '50');
    await fillField('Quantity', '10');
    await pressButton('Generate 10 codes');

    expect(await screen.findByLabelText('Unclaimed: 10')).toBeVisible();
    expect(screen.getByText('BP-2041 · 50 points each')).toBeVisible();
    const { data: batchPage } = await admin.api.GET('/batches');
    const { data: codePage } = await admin.api.GET('/batches/{id}/codes', {
        params: { path: { id: batchPage.items[0].id } }
    });
    expect(new Set(codePage.items.map(({ token }) => token)).size).toBe(10);
    for (const { shortCode } of codePage.items) {
        expect(await screen.findByRole('button', { name: formatShortCode(shortCode) })).toHaveTextContent(/Unclaimed/);
    }
});

it('acceptance check 9: refuses a code of a voided batch and raises a voided_code alert', async () => {
    const admin = await registerAdmin();
    const mechanic = await addMechanic(admin);
    const { codes } = await createBatch(admin);

    await launchApp(admin);
    await openBatch(/Front brake pad set/);
    await openVoidBatchSheet();
    await pressButton('Void batch');
    await screen.findByLabelText('Voided: 10');

    const app = await launchApp(mechanic);
    await pressButton('Scan a part');
    await app.scanCode(getQrPayload(codes[0]));

    expect(await screen.findByText('Code voided')).toBeVisible();
    expect(await getBalance(mechanic)).toBe(0);
    const { data: alertPage } = await admin.api.GET('/admin/fraud-alerts');
    expect(alertPage.items).toMatchObject([
        { type: 'voided_code', mechanic: { id: mechanic.id }, code: { id: codes[0].id } }
    ]);
});

it('keeps a code that a mechanic claims while the admin confirms voiding it', async () => {
    const admin = await registerAdmin();
    const mechanic = await addMechanic(admin);
    const { codes } = await createBatch(admin, { quantity: 1 });
    await launchApp(admin);
    await openBatch(/Front brake pad set/);
    await pressButton(/Label 1/);
    await pressButton('Void this code');
    await claimCode(mechanic, codes[0]);

    await pressButton('Void code');

    expect(await screen.findByText(/A mechanic has just claimed label 1/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Claimed: 1')).toBeVisible();
});

it('verifies a label without claiming it', async () => {
    const admin = await registerAdmin();
    const { batch, codes } = await createBatch(admin);
    const app = await launchApp(admin);
    await openFromMore('Verify a part');

    await app.scanCode(getQrPayload(codes[0]));

    expect(await screen.findByText('Genuine')).toBeVisible();
    const { data: storedBatch } = await admin.api.GET('/batches/{id}', { params: { path: { id: batch.id } } });
    expect(storedBatch.unclaimedCount).toBe(batch.quantity);
});
