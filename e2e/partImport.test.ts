import { screen } from '@testing-library/react-native';

import { pressButton } from '../src/__tests__/support/actions';
import { chooseFile, createPickedFile, openImport } from '../src/__tests__/support/inventoryActions';
import { MAX_IMPORT_BYTE_COUNT } from '../src/hooks/parts/usePartImport';
import { registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

const savedPart = { name: 'Oil filter', sku: 'OF-1108' };

async function launchImport(fileContent: string) {
    const admin = await registerAdmin();
    await admin.api.POST('/parts', { body: savedPart });
    const app = await launchApp(admin);
    await openImport();
    await chooseFile(app, createPickedFile(fileContent));
    return { ...app, listParts: async () => (await admin.api.GET('/parts')).data.items };
}

it('previews and imports a file as Excel saves it', async () => {
    const app = await launchImport(
        '\uFEFFPrice list;;\r\n;;\r\nsku;BARCODE;Name\r\n0042;012345678905;ब्रेक पैड\r\nof-1108;;Oil filter, long life\r\n'
    );
    await screen.findByLabelText('New: 1');
    expect(await app.listParts()).toMatchObject([savedPart]);

    await pressButton('Import 2 parts');

    expect(await screen.findByRole('button', { name: 'ब्रेक पैड' })).toHaveTextContent(/0042 · 012345678905/);
    expect(screen.getByRole('button', { name: 'Oil filter, long life' })).toHaveTextContent(/OF-1108/);
});

it('names the row and the cause of each error, and imports nothing', async () => {
    const app = await launchImport('Name,SKU,Barcode\nAir filter,AF-1,\nHorn,HN-2,8.90123E+12\nWiper blade,,\n');

    expect(await screen.findByText('Excel rounded a long number')).toBeVisible();
    expect(screen.getByText('Row 3 · Barcode')).toBeVisible();
    expect(screen.getByText('A cell is empty')).toBeVisible();
    expect(screen.getByText('Row 4 · SKU')).toBeVisible();
    expect(await app.listParts()).toMatchObject([savedPart]);
});

it('explains missing headings, then accepts the corrected file', async () => {
    const app = await launchImport('Horn,HN-2\n');
    await screen.findByText(/No row has the column headings/);

    await chooseFile(app, createPickedFile('Name,SKU\nHorn,HN-2\n'));

    expect(await screen.findByRole('button', { name: 'Import 1 part' })).toBeVisible();
});

it('offers no import of a file that changes nothing', async () => {
    await launchImport('Name,SKU\nOil filter,OF-1108\n');

    expect(await screen.findByText(/there is nothing to import/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('imports each part once when the response is lost and the import is repeated', async () => {
    const app = await launchImport('Name,SKU\nHorn,HN-2\n');
    await screen.findByText('Preview');
    app.loseNextResponse('POST /parts/import');

    await pressButton('Import 1 part');
    await screen.findByText(/The server didn’t confirm this/);
    await pressButton('Import 1 part');

    expect(await screen.findByText('1 part imported')).toBeOnTheScreen();
    expect(await app.listParts()).toMatchObject([{ sku: 'HN-2' }, savedPart]);
});

it('previews a file of exactly the size that the app allows', async () => {
    await launchImport('Name,SKU\nHorn,HN-2\n'.padEnd(MAX_IMPORT_BYTE_COUNT, ' '));

    expect(await screen.findByRole('button', { name: 'Import 1 part' })).toBeVisible();
});
