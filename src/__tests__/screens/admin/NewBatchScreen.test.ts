import { screen } from '@testing-library/react-native';

import { distributor } from '../../../../dev/api/fixtures/accounts';
import { brakePadPart } from '../../../../dev/api/fixtures/catalog';
import { loseResponse } from '../../../../dev/api/replies';
import { fillField, pressButton } from '../../support/actions';
import { openNewBatch } from '../../support/inventoryActions';
import { renderApp } from '../../support/renderApp';

async function renderForm(replies = {}) {
    const app = await renderApp({ role: 'admin', replies });
    await openNewBatch();
    return app;
}

async function choosePart() {
    await pressButton(/Choose a part/);
    await pressButton(/Front brake pad set/);
}

async function fillSize(pointsEach = '50', quantity = '1,200') {
    await fillField('Points per code', pointsEach);
    await fillField('Quantity', quantity);
}

it('states the total points and their value before generating', async () => {
    await renderForm({ 'GET /distributor': { ...distributor, paisePerPoint: 25 } });

    await fillSize();

    expect(await screen.findByText('60,000 points')).toBeVisible();
    expect(screen.getByText(/₹15,000/)).toBeVisible();
});

it('creates the batch and opens its detail', async () => {
    const app = await renderForm();
    await choosePart();
    await fillSize();

    await pressButton('Generate 1,200 codes');

    expect(await screen.findByRole('button', { name: 'Print labels' })).toBeVisible();
    expect(app.api.getRequests('POST /batches').map(({ body }) => body)).toEqual([
        { partId: brakePadPart.id, pointsEach: 50, quantity: 1200, name: '' }
    ]);
});

it('keeps the typed numbers while a part is created', async () => {
    const newPart = { id: '00000000-0000-7000-8002-000000000099', name: 'Wiper blade', sku: 'WB-18' };
    const app = await renderForm({ 'POST /parts': newPart });
    await fillSize();

    await pressButton(/Choose a part/);
    await pressButton('New part');
    await fillField('Part name', newPart.name);
    await fillField('SKU', newPart.sku);
    await pressButton('Save part');
    await pressButton('Generate 1,200 codes');
    await screen.findByRole('button', { name: 'Print labels' });

    expect(app.api.getRequests('POST /batches')[0].body).toMatchObject({
        partId: newPart.id,
        pointsEach: 50,
        quantity: 1200
    });
});

it('names the missing part and both limits beside their fields', async () => {
    await renderForm();
    await fillSize('1001', '5001');

    await pressButton('Generate codes');

    expect(await screen.findByText('Choose the part that these labels are for.')).toBeVisible();
    expect(screen.getByText('Enter a whole number from 1 to 1,000.')).toBeVisible();
    expect(screen.getByText('Enter a whole number from 1 to 5,000.')).toBeVisible();
});

it('repeats the idempotency key after a lost response', async () => {
    const app = await renderForm();
    app.api.queueReply('POST /batches', loseResponse);
    await choosePart();
    await fillSize();

    await pressButton('Generate 1,200 codes');
    await screen.findByText(/The server didn’t confirm this/);
    await pressButton('Generate 1,200 codes');
    await screen.findByRole('button', { name: 'Print labels' });

    const [firstKey, secondKey] = app.api.getRequests('POST /batches').map(({ headers }) => headers['idempotency-key']);
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
});
