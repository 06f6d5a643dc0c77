import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { brakePadBatch, claimedCode, unclaimedCode } from '../../../../dev/api/fixtures/catalog';
import { replyWithError, replyWithPages } from '../../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { openBatch, openVoidBatchSheet } from '../../support/inventoryActions';
import { renderApp } from '../../support/renderApp';

const CODES_ROUTE = 'GET /batches/{id}/codes';

async function renderDetail(replies = {}) {
    const app = await renderApp({ role: 'admin', replies });
    await openBatch(/Brake pads, January/);
    await screen.findByText('Label 2');
    return app;
}

async function voidUnclaimedCode() {
    await pressButton(/C5VD-3HRT/);
    await pressButton('Void this code');
    await pressButton('Void code');
}

async function readStoredText() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Sends the layout events of a 640 dp viewport, from which the list computes which rows to mount. */
function layOutList(rowCount: number) {
    const rowHeight = 64;
    const scrollView = screen.UNSAFE_getAllByType(FlatList).at(-1).findAllByType(ScrollView)[0];
    const createLayoutEvent = (y: number, height: number) => ({
        nativeEvent: { layout: { x: 0, y, width: 360, height } }
    });

    fireEvent(scrollView, 'layout', createLayoutEvent(0, 640));
    for (const [index, row] of screen.getAllByText(/^Label \d+$/).entries()) {
        fireEvent(row, 'layout', createLayoutEvent(index * rowHeight, rowHeight));
    }
    fireEvent(scrollView, 'contentSizeChange', 360, rowCount * rowHeight);
}

it('shows the code counts and the print progress', async () => {
    await renderDetail();

    expect(screen.getByLabelText('Claimed: 184')).toBeVisible();
    expect(screen.getByLabelText('Unclaimed: 312')).toBeVisible();
    expect(screen.getByLabelText('Voided: 4')).toBeVisible();
    expect(screen.getByText('420 of 500')).toBeVisible();
});

it('mounts only the rows near the viewport when 5,000 codes are loaded', async () => {
    const items = Array.from({ length: 5000 }, (_, index) => ({
        ...unclaimedCode,
        id: `${index}`,
        labelIndex: index + 1
    }));
    await renderDetail({ [CODES_ROUTE]: { items, nextCursor: null } });

    layOutList(items.length);
    await screen.findByText('Label 40');

    expect(screen.getAllByText(/^Label \d+$/).length).toBeLessThan(50);
});

it('stores no token or short code of an unclaimed code on the phone', async () => {
    const app = await renderDetail();
    // The new name reaches storage in a write that follows the loading of the codes.
    app.api.setReply('GET /batches/{id}', { ...brakePadBatch, name: 'Renamed batch' });
    await app.setOnline(false);
    await app.setOnline(true);
    await waitFor(async () => expect(await readStoredText()).toContain('Renamed batch'));

    expect(await readStoredText()).not.toMatch(new RegExp(`${unclaimedCode.token}|${unclaimedCode.shortCode}`));
});

it('sends the search and the status filter to the server', async () => {
    const app = await renderDetail();

    await pressControl('tab', 'Unclaimed');
    await fillField('Short code or label number', 'c5vd');

    await waitFor(() =>
        expect(app.api.getRequests(CODES_ROUTE).at(-1).query).toEqual({ status: 'unclaimed', searchQuery: 'c5vd' })
    );
});

it('shows the QR payload of a code', async () => {
    await renderDetail();

    await pressButton(/C5VD-3HRT/);

    expect(await screen.findByLabelText('QR code of label 2')).toBeVisible();
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`MLQ1:${unclaimedCode.token}`);
});

it('offers no voiding of a claimed code', async () => {
    await renderDetail();

    await pressButton(/7KQ2-M4XA/);

    expect(await screen.findByRole('button', { name: 'Claimed by' })).toHaveTextContent(/Ravi Kumar/);
    expect(screen.queryByRole('button', { name: 'Void this code' })).toBeNull();
});

it('voids a single code and refreshes its row', async () => {
    const app = await renderDetail();
    app.api.setReply(CODES_ROUTE, replyWithPages([{ ...unclaimedCode, status: 'voided' }]));

    await voidUnclaimedCode();

    await waitFor(() => expect(screen.getByRole('button', { name: 'C5VD-3HRT' })).toHaveTextContent(/Voided/));
    expect(app.api.getRequests('POST /codes/{id}/void').map(({ id }) => id)).toEqual([unclaimedCode.id]);
});

it('explains that a code was claimed before it could be voided, and refreshes its row', async () => {
    const app = await renderDetail({ 'POST /codes/{id}/void': replyWithError(409, 'state_conflict') });
    const { status, claimedBy, claimedAt } = claimedCode;
    app.api.setReply(CODES_ROUTE, replyWithPages([{ ...unclaimedCode, status, claimedBy, claimedAt }]));

    await voidUnclaimedCode();

    expect(await screen.findByText(/A mechanic has just claimed label 2/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Label 2 · Ravi Kumar/ })).toHaveTextContent(/Claimed/);
});

it('states the number of codes before voiding a batch', async () => {
    await renderDetail();

    await openVoidBatchSheet();

    expect(await screen.findByText('Void 312 unclaimed codes?')).toBeVisible();
    expect(screen.getByText('The 184 claimed codes and their points stay as they are.')).toBeVisible();
});

it('removes Print labels once the batch is voided', async () => {
    const app = await renderDetail();
    await openVoidBatchSheet();
    app.api.setReply('GET /batches/{id}', { ...brakePadBatch, status: 'voided', unclaimedCount: 0, voidedCount: 316 });

    await pressButton('Void batch');

    expect(await screen.findByText(/This batch is voided/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Print labels' })).toBeNull();
});
