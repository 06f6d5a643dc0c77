import { screen } from '@testing-library/react-native';

import { loseResponse, replyWithError } from '../../../../dev/api/replies';
import { pressButton } from '../../support/actions';
import { chooseFile, createPickedFile, openImport } from '../../support/inventoryActions';
import { renderApp } from '../../support/renderApp';

const ROUTE = 'POST /parts/import';

const file = createPickedFile('Name,SKU\nTiming belt kit,TB-5510\n');
const replyWithTakenBarcode = replyWithError(400, 'import_invalid_rows', {
    rowErrors: [{ rowNumber: 1204, field: 'barcode', code: 'taken', value: '8901234567890' }],
    rowErrorCount: 140
});

async function renderImport(replies = {}) {
    const app = await renderApp({ role: 'admin', replies });
    await openImport();
    return app;
}

it('keeps the format help when the file picker is cancelled', async () => {
    await renderImport();

    await pressButton('Choose a file');

    expect(screen.getByText('Excel (.xlsx) or CSV, up to 50,000 rows and 10 MB.')).toBeVisible();
});

it('previews a file with a dry run alone', async () => {
    const app = await renderImport();

    await chooseFile(app, file);

    expect(await screen.findByText('Timing belt kit')).toBeVisible();
    expect(app.api.getRequests(ROUTE).map(({ query }) => query)).toEqual([{ dryRun: 'true' }]);
});

it('uploads bytes that are not text unchanged', async () => {
    const bytes = Uint8Array.from([0x50, 0x4b, 0x03, 0x04, 0x00, 0xff, 0xfe, 0x80]);
    const app = await renderImport();

    await chooseFile(app, { name: 'parts.xlsx', byteCount: bytes.length, readBytes: async () => bytes });
    await screen.findByText('Preview');

    expect(app.api.getRequests(ROUTE)[0].bodyBytes).toEqual(bytes);
});

it('refuses a file one byte over 10 MB without reading it', async () => {
    const readBytes = jest.fn();
    const app = await renderImport();

    await chooseFile(app, { name: 'catalogue.xlsx', byteCount: 10 * 1024 * 1024 + 1, readBytes });

    expect(await screen.findByText(/This file is larger than 10 MB/)).toBeVisible();
    expect(screen.getByText('10.1 MB')).toBeVisible();
    expect(readBytes).not.toHaveBeenCalled();
});

it('counts the row errors that the server left out', async () => {
    const app = await renderImport({ [ROUTE]: replyWithTakenBarcode });

    await chooseFile(app, file);

    expect(await screen.findByText(/Fix 140 problems/)).toBeVisible();
    expect(screen.getByText('and 139 more')).toBeVisible();
});

it('shows a row error that arose after the preview', async () => {
    const app = await renderImport();
    await chooseFile(app, file);
    await screen.findByText('Preview');
    app.api.setReply(ROUTE, replyWithTakenBarcode);

    await pressButton('Import 2 parts');

    expect(await screen.findByText('Another part has this barcode')).toBeVisible();
    expect(screen.getByText('Row 1204 · Barcode')).toBeVisible();
});

it('checks the same file again on Retry after a connection failure', async () => {
    const app = await renderImport();
    app.api.queueReply(ROUTE, loseResponse);
    await chooseFile(app, file);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Import 2 parts' })).toBeVisible();
});

it('asks for another file when the phone cannot read this one', async () => {
    const app = await renderImport();

    await chooseFile(app, { ...file, readBytes: () => Promise.reject(new Error('file does not exist')) });

    expect(await screen.findByRole('button', { name: 'Choose another file' })).toBeVisible();
});
