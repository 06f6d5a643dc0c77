import { screen } from '@testing-library/react-native';

import { brakePadBatch } from '../../../../../dev/api/fixtures/catalog';
import { FAKE_PRINTER } from '../../../../../dev/printer/fakePrinter';
import { createPrintReplies } from '../../../../../dev/printer/printReplies';
import { createSampleLabel } from '../../../../../dev/printer/sampleLabels';
import { decodeQrCode, toDotRows } from '../../../printing/labelImages';
import { pressButton, pressControl } from '../../../support/actions';
import { renderApp } from '../../../support/renderApp';

export async function openPrintScreen(batchName = brakePadBatch.name) {
    await pressControl('tab', /Batches/);
    await pressButton(new RegExp(batchName));
    await pressButton('Print labels');
}

export async function renderPrintScreen(batchFields = {}) {
    const app = await renderApp({ role: 'admin', replies: createPrintReplies(batchFields) });
    await openPrintScreen();
    return app;
}

export async function connectPrinter() {
    await pressButton('Choose a printer');
    await pressButton(new RegExp(FAKE_PRINTER.name));
    await screen.findByText('Connected');
}

export async function renderConnectedPrintScreen(batchFields = {}) {
    const app = await renderPrintScreen(batchFields);
    await connectPrinter();
    return app;
}

export async function resumeToCompletion(app, labelIndex) {
    app.printer.configure({ isPoweredOn: true });
    await pressButton(`Resume from label ${labelIndex}`);
    await screen.findByText('Complete');
}

export function decodePrintedPayloads(printer) {
    return printer.getState().labels.map((label) => decodeQrCode(toDotRows(label))?.data);
}

export function createPayloads(...labelIndexes) {
    return labelIndexes.map((labelIndex) => createSampleLabel(labelIndex).qrPayload);
}

export function getLastSentProgress(app) {
    return app.api.getRequests('PATCH /batches/{id}').at(-1)?.body;
}

export function setServerPrintedCount(app, printedCount) {
    const batch = createPrintReplies({ printedCount })['GET /batches/{id}'];
    app.api.setReply('GET /batches/{id}', batch);
    return batch;
}

/** Makes the in-memory API return whichever count the app sent last. */
export function echoSentProgress(app) {
    app.api.setReply('PATCH /batches/{id}', ({ body }) => setServerPrintedCount(app, body.printedCount));
}
