import { screen } from '@testing-library/react-native';

import { summarizeMechanic, topMechanic } from '../../../../dev/api/fixtures/accounts';
import { brakePadBatch, brakePadPart, claimedCode, voidedCode } from '../../../../dev/api/fixtures/catalog';
import { loseResponse } from '../../../../dev/api/replies';
import type { Verification } from '../../../services/schema.gen';
import { fillField, pressButton } from '../../support/actions';
import { openFromMore } from '../../support/inventoryActions';
import { renderApp } from '../../support/renderApp';

const LABEL_PAYLOAD = `MLQ1:${claimedCode.token}`;

const genuine: Verification = {
    result: 'genuine',
    part: brakePadPart,
    batch: brakePadBatch,
    code: claimedCode,
    laterAttempts: []
};

async function renderVerify(verification = genuine) {
    const app = await renderApp({ role: 'admin', replies: { 'GET /verify': verification } });
    await openFromMore('Verify a part');
    return { ...app, getQueries: () => app.api.getRequests('GET /verify').map(({ query }) => query) };
}

async function verifyShortCode(text: string) {
    await pressButton('Type the code instead');
    await fillField('Short code', text);
    await pressButton('Verify');
}

it('shows the batch, part, status and claimant of a genuine label', async () => {
    const app = await renderVerify();

    await app.scanCode(LABEL_PAYLOAD);

    expect(await screen.findByText('Genuine')).toBeVisible();
    for (const text of ['Brake pads, January', 'Front brake pad set', 'Claimed', 'Ravi Kumar']) {
        expect(screen.getByText(text)).toBeVisible();
    }
});

it('sends one request for repeated camera callbacks', async () => {
    const app = await renderVerify();

    await app.scanCode(LABEL_PAYLOAD, { frameCount: 30 });
    await screen.findByText('Genuine');

    expect(app.getQueries()).toEqual([{ token: claimedCode.token }]);
});

it('warns about a voided code instead of calling it genuine', async () => {
    const app = await renderVerify({ ...genuine, code: voidedCode });

    await app.scanCode(LABEL_PAYLOAD);

    expect(await screen.findByText('Voided label')).toBeVisible();
    expect(screen.queryByText(/Genuine/)).toBeNull();
});

it('names the mechanics who tried to claim the code later', async () => {
    const attempt = {
        mechanic: summarizeMechanic(topMechanic),
        occurrenceCount: 3,
        lastOccurredAt: claimedCode.claimedAt
    };
    const app = await renderVerify({ ...genuine, laterAttempts: [attempt] });

    await app.scanCode(LABEL_PAYLOAD);

    expect(await screen.findByText('Possible copy')).toBeVisible();
    expect(screen.getByRole('button', { name: topMechanic.name })).toHaveTextContent(/3 times/);
});

it('shows Not recognised for a token that the server does not know', async () => {
    const app = await renderVerify({ result: 'not_recognised' });

    await app.scanCode(LABEL_PAYLOAD);

    expect(await screen.findByText('Not recognised')).toBeVisible();
});

it('shows Not recognised for a foreign QR code without a request', async () => {
    const app = await renderVerify();

    await app.scanCode('https://maker.example/warranty');

    expect(await screen.findByText('Not recognised')).toBeVisible();
    expect(app.getQueries()).toEqual([]);
});

it('names the part of a known barcode, and says that this proves nothing', async () => {
    const app = await renderVerify({ result: 'known_part', part: brakePadPart });

    await app.scanCode(brakePadPart.barcode, { kind: 'barcode' });

    expect(await screen.findByText('Known part: Front brake pad set')).toBeVisible();
    expect(screen.getByText(/doesn’t prove that the part is genuine/)).toBeVisible();
    expect(app.getQueries()).toEqual([{ barcode: brakePadPart.barcode }]);
});

it('carries an unknown barcode into a new part', async () => {
    const app = await renderVerify({ result: 'unknown_barcode' });
    await app.scanCode('4006381333931', { kind: 'barcode' });
    await screen.findByText('Unknown barcode');

    await pressButton('Add as a new part');

    expect(await screen.findByLabelText('Barcode (optional)')).toHaveDisplayValue('4006381333931');
});

it('verifies a typed short code', async () => {
    const app = await renderVerify();

    await verifyShortCode('7kq2 m4xa');

    expect(await screen.findByText('Genuine')).toBeVisible();
    expect(app.getQueries()).toEqual([{ shortCode: '7KQ2M4XA' }]);
});

it('keeps a typed short code after a connection failure', async () => {
    const app = await renderVerify();
    app.api.queueReply('GET /verify', loseResponse);

    await verifyShortCode('7KQ2-M4XA');

    expect(await screen.findByText(/Can’t reach the server/)).toBeVisible();
    expect(screen.getByLabelText('Short code')).toHaveDisplayValue('7KQ2-M4XA');
});

it('verifies the scanned code on Retry after a connection failure', async () => {
    const app = await renderVerify();
    app.api.queueReply('GET /verify', loseResponse);
    await app.scanCode(LABEL_PAYLOAD);

    await pressButton('Retry');

    expect(await screen.findByText('Genuine')).toBeVisible();
});

it('scans again after Verify another', async () => {
    const app = await renderVerify();
    await app.scanCode(LABEL_PAYLOAD);
    await pressButton('Verify another');
    app.api.setReply('GET /verify', { ...genuine, code: voidedCode });

    await app.scanCode(`MLQ1:${voidedCode.token}`);

    expect(await screen.findByText('Voided label')).toBeVisible();
});
