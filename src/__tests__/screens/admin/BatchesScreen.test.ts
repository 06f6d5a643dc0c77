import { screen } from '@testing-library/react-native';

import { brakePadBatch } from '../../../../dev/api/fixtures/catalog';
import { replyWithPages } from '../../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function renderBatches(batches) {
    const app = await renderApp({ role: 'admin', replies: { 'GET /batches': replyWithPages(batches) } });
    await pressControl('tab', 'Batches');
    return app;
}

it('shows the name, part, created date, quantity and points of a batch', async () => {
    await renderBatches([{ ...brakePadBatch, createdAt: '2025-01-06T20:00:00Z' }]);

    expect(await screen.findByText('Brake pads, January')).toBeVisible();
    expect(screen.getByText('Front brake pad set')).toBeVisible();
    expect(screen.getByText('7 Jan 2025')).toBeVisible();
    expect(screen.getByText('500 codes × 50 points')).toBeVisible();
});

it.each([
    [0, 'Not printed'],
    [420, '420 printed'],
    [500, 'Printed']
])('shows a printedCount of %d out of 500 as "%s"', async (printedCount, expected) => {
    await renderBatches([{ ...brakePadBatch, printedCount }]);

    expect(await screen.findByText(expected)).toBeVisible();
});

it('offers one New batch button when there are no batches', async () => {
    await renderBatches([]);

    await screen.findByText('No batches yet');

    expect(screen.getAllByRole('button', { name: 'New batch' })).toHaveLength(1);
});

it('searches on the server', async () => {
    const app = await renderBatches([brakePadBatch]);
    await screen.findByText('Brake pads, January');
    app.api.setReply('GET /batches', replyWithPages([]));

    await pressButton('Search');
    await fillField('Batch, part or SKU', 'clutch');
    await screen.findByText('No results');

    expect(app.api.getRequests('GET /batches').at(-1).query).toEqual({ searchQuery: 'clutch' });
});
