import { screen, waitFor } from '@testing-library/react-native';

import { decodeQrCode, parsePrintedPaper } from '../src/__tests__/printing/labelImages';
import {
    connectPrinter,
    decodePrintedPayloads,
    openPrintScreen
} from '../src/__tests__/screens/admin/print/printActions';
import { pressButton } from '../src/__tests__/support/actions';
import { addMechanic, claimCode, createBatch, getBalance, getQrPayload, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

async function launchPrintScreen(admin, batch) {
    const app = await launchApp(admin);
    await openPrintScreen(batch.name);
    await connectPrinter();
    return app;
}

async function waitForPrintedCount(admin, batch, expectedCount) {
    await waitFor(async () => {
        const { data } = await admin.api.GET('/batches/{id}', { params: { path: { id: batch.id } } });
        expect(data.printedCount).toBe(expectedCount);
    });
}

it('acceptance check 10: shows an error when the printer is turned off after label 4 of 10, and resumes at label 5', async () => {
    const admin = await registerAdmin();
    const { batch, codes } = await createBatch(admin, { quantity: 10 });
    const { printer } = await launchPrintScreen(admin, batch);
    printer.configureAfterLabels(4, { isPoweredOn: false });

    await pressButton('Print 10 labels');

    expect(await screen.findByText('The printer disconnected')).toBeOnTheScreen();
    await waitForPrintedCount(admin, batch, 4);

    printer.configure({ isPoweredOn: true });
    await pressButton('Resume from label 5');

    await waitForPrintedCount(admin, batch, 10);
    expect(decodePrintedPayloads(printer)).toEqual(codes.map(getQrPayload));
});

it('earns points with the QR code that an independent parser rebuilds from the printed bytes', async () => {
    const admin = await registerAdmin();
    const mechanic = await addMechanic(admin);
    const { batch } = await createBatch(admin, { partName: 'ब्रेक पैड सेट', pointsEach: 50, quantity: 1 });
    const { printer } = await launchPrintScreen(admin, batch);
    await pressButton('Print 1 label');
    await screen.findByText('Complete');
    const qrCode = decodeQrCode(parsePrintedPaper(printer.getReceivedBytes(), 384));

    const mechanicApp = await launchApp(mechanic);
    await pressButton('Scan a part');
    await mechanicApp.scanCode(qrCode.data);

    expect(await screen.findByText('+50 points')).toBeOnTheScreen();
    expect(await getBalance(mechanic)).toBe(50);
});

it('skips claimed and voided codes, and counts them as printed', async () => {
    const admin = await registerAdmin();
    const { batch, codes } = await createBatch(admin, { quantity: 4 });
    await claimCode(await addMechanic(admin), codes[1]);
    await admin.api.POST('/codes/{id}/void', { params: { path: { id: codes[3].id } } });
    const { printer } = await launchPrintScreen(admin, batch);

    await pressButton('Print 2 labels');

    await waitForPrintedCount(admin, batch, 4);
    expect(decodePrintedPayloads(printer)).toEqual([codes[0], codes[2]].map(getQrPayload));
});
