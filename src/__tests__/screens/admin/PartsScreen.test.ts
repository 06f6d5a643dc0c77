import { screen, waitFor } from '@testing-library/react-native';

import { brakePadPart } from '../../../../dev/api/fixtures/catalog';
import { replyWithError, replyWithPages } from '../../../../dev/api/replies';
import { fillField, pressButton } from '../../support/actions';
import { openFromMore } from '../../support/inventoryActions';
import { renderApp } from '../../support/renderApp';

async function renderParts(replies = {}) {
    const app = await renderApp({ role: 'admin', replies });
    await openFromMore('Parts');
    await screen.findByText(brakePadPart.name);
    return app;
}

async function fillNewPart() {
    await pressButton('New part');
    await fillField('Part name', ' Wiper blade ');
    await fillField('SKU', '0018');
}

it('searches on the server', async () => {
    const app = await renderParts();

    await fillField('Name, SKU or barcode', 'BP-20');

    await waitFor(() => expect(app.api.getRequests('GET /parts').at(-1).query).toEqual({ searchQuery: 'BP-20' }));
});

it('creates a part with a scanned barcode', async () => {
    const app = await renderParts();
    await fillNewPart();

    await pressButton('Scan the barcode');
    await app.scanCode('012345678905', { kind: 'barcode', frameCount: 30 });
    await pressButton('Save part');
    await screen.findByText('Part saved');

    expect(app.api.getRequests('POST /parts').map(({ body }) => body)).toEqual([
        { name: 'Wiper blade', sku: '0018', barcode: '012345678905' }
    ]);
});

it.each([
    ['sku_taken', 'Another part already has this SKU.'],
    ['barcode_taken', 'Another part already has this barcode.']
] as const)('explains %s and keeps the input', async (code, expectedMessage) => {
    await renderParts({ 'POST /parts': replyWithError(409, code) });
    await fillNewPart();

    await pressButton('Save part');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText('SKU')).toHaveDisplayValue('0018');
});

it('lists the new name after an edit', async () => {
    const app = await renderParts();
    await pressButton(/Front brake pad set/);
    await fillField('Part name', 'Rear brake pad set');
    app.api.setReply('GET /parts', replyWithPages([{ ...brakePadPart, name: 'Rear brake pad set' }]));

    await pressButton('Save part');

    expect(await screen.findByRole('button', { name: /Rear brake pad set/ })).toBeVisible();
});

it('sends an empty barcode to remove the saved one', async () => {
    const app = await renderParts();
    await pressButton(/Front brake pad set/);
    await fillField('Barcode (optional)', '');

    await pressButton('Save part');
    await screen.findByText('Part saved');

    expect(app.api.getRequests('PATCH /parts/{id}')).toMatchObject([{ id: brakePadPart.id, body: { barcode: '' } }]);
});

it('starts each edit from the current values on the server', async () => {
    const app = await renderParts();
    await pressButton(/Front brake pad set/);
    await screen.findByLabelText('SKU');
    await pressButton('Back');
    app.api.setReply('GET /parts/{id}', { ...brakePadPart, sku: 'BP-2042' });

    await pressButton(/Front brake pad set/);

    expect(await screen.findByLabelText('SKU')).toHaveDisplayValue('BP-2042');
});
