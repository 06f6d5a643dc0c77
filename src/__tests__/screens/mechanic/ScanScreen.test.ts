import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loseResponse, neverRespond, replyWithError } from '../../../../dev/api/replies';
import { pressButton } from '../../support/actions';
import { findHomeBalance, submitShortCode } from '../../support/mechanicActions';
import { renderApp } from '../../support/renderApp';

const TOKEN = 'AAAAAAAAAAAAAAAA';
const LABEL_PAYLOAD = `MLQ1:${TOKEN}`;
const OTHER_LABEL_PAYLOAD = 'MLQ1:BBBBBBBBBBBBBBBB';
const claimedAt = '2025-01-03T20:00:00Z';

async function openScan({ cameraSettings = {}, ...options } = {}) {
    const app = await renderApp(options);
    app.camera.configure(cameraSettings);
    await pressButton('Scan a part');
    return app;
}

function getIdempotencyKeys(app) {
    return app.api.getRequests('POST /scan').map(({ headers }) => headers['idempotency-key']);
}

describe('a valid label', () => {
    it('sends one request for 30 camera callbacks', async () => {
        const app = await openScan();
        await app.scanCode(LABEL_PAYLOAD, { frameCount: 30 });
        await screen.findByText('+50 points');

        expect(app.api.getRequests('POST /scan').map(({ body }) => body)).toEqual([{ token: TOKEN }]);
    });

    it('announces the points, the part and the new balance', async () => {
        const app = await openScan();
        await app.scanCode(LABEL_PAYLOAD);

        const expected = 'You earned 50 points for Front brake pad set. New balance: 2,500.';
        await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected));
    });

    it('returns to Home by itself, with the new balance before the wallet has been refetched', async () => {
        const app = await renderApp();
        await findHomeBalance('2,450');
        app.api.setReply('GET /wallet', neverRespond);
        await pressButton('Scan a part');
        await app.scanCode(LABEL_PAYLOAD);

        expect(await findHomeBalance('2,500')).toBeOnTheScreen();
    });

    it('is followed by a scan with a new idempotency key after "Scan another"', async () => {
        const app = await openScan();
        app.screenReader.setEnabled(true);
        await app.scanCode(LABEL_PAYLOAD);
        await pressButton('Scan another');
        await app.scanCode(OTHER_LABEL_PAYLOAD);
        await screen.findByText('+50 points');

        expect(new Set(getIdempotencyKeys(app)).size).toBe(2);
    });
});

describe('a refusal', () => {
    it.each([
        ['already_claimed', 409, 'Already claimed', /^Someone else scanned this label on 4 Jan,? 2025\./],
        ['already_yours', 409, 'Already yours', /^You got the points for this label on 4 Jan,? 2025 at 1:30\sam/],
        ['unknown', 404, 'Unknown code', /didn’t issue this label/],
        ['voided', 409, 'Code voided', /cancelled this label/],
        ['suspended', 403, 'Account suspended', /can’t scan or redeem/],
        ['rate_limited', 429, 'Scan not counted', /^Too many tries/]
    ])('explains %s', async (code, status, expectedTitle, expectedMessage) => {
        const app = await openScan({ replies: { 'POST /scan': replyWithError(status, code, { claimedAt }) } });
        await app.scanCode(LABEL_PAYLOAD);

        expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('sends a foreign QR code as a payload and describes the label to look for', async () => {
        const app = await openScan({ replies: { 'POST /scan': replyWithError(404, 'unknown') } });
        await app.scanCode('https://parts.example');

        expect(await screen.findByText(/isn’t a Pinion label/)).toBeOnTheScreen();
        expect(app.api.getRequests('POST /scan')[0].body).toEqual({ payload: 'https://parts.example' });
    });
});

describe('a poor connection', () => {
    it.each([
        ['a lost response', loseResponse],
        ['a server error', replyWithError(503, 'unavailable')]
    ])('retries with the same idempotency key after %s', async (_description, reply) => {
        const app = await openScan();
        app.api.queueReply('POST /scan', reply);
        await app.scanCode(LABEL_PAYLOAD);
        await screen.findByText('Not confirmed yet');
        await pressButton('Retry');
        await screen.findByText('+50 points');

        const [firstKey] = getIdempotencyKeys(app);
        expect(getIdempotencyKeys(app)).toEqual([expect.any(String), firstKey]);
    });

    it('keeps a scan unconfirmed when its retry finds the phone offline', async () => {
        const app = await openScan({ replies: { 'POST /scan': loseResponse } });
        await app.scanCode(LABEL_PAYLOAD);
        await screen.findByText('Not confirmed yet');
        await app.setOnline(false);
        await pressButton('Retry');

        expect(await screen.findByText('Offline')).toBeOnTheScreen();
        expect(screen.getByText('Not confirmed yet')).toBeOnTheScreen();
    });

    it('sends an offline scan on Retry', async () => {
        const app = await openScan();
        await app.setOnline(false);
        await app.scanCode(LABEL_PAYLOAD);
        await screen.findByText('You’re offline');
        await app.setOnline(true);
        await pressButton('Retry');

        expect(await screen.findByText('+50 points')).toBeOnTheScreen();
        expect(app.api.getRequests('POST /scan')).toHaveLength(1);
    });

    it('stays open until the request has an outcome', async () => {
        const app = await openScan({ replies: { 'POST /scan': neverRespond } });
        await app.scanCode(LABEL_PAYLOAD);
        await screen.findByText('Checking the code…');
        await pressButton('Close');

        expect(screen.getByRole('heading', { name: 'Scan a part' })).toBeOnTheScreen();
    });
});

describe('the camera', () => {
    it('scans after leaving and returning', async () => {
        const app = await openScan();
        app.screenReader.setEnabled(true);
        await app.scanCode(LABEL_PAYLOAD);
        await pressButton('Done');
        await waitFor(() => expect(app.camera.isRunning()).toBe(false));

        app.api.setReply('POST /scan', { points: 15, partName: 'Oil filter', balance: 2515 });
        await pressButton('Scan a part');
        await app.scanCode(OTHER_LABEL_PAYLOAD);

        expect(await screen.findByText('+15 points')).toBeOnTheScreen();
    });

    it('detects QR codes only', async () => {
        const app = await openScan();
        await waitFor(() => expect(app.camera.canDetect('qr')).toBe(true));

        expect(app.camera.canDetect('barcode')).toBe(false);
    });

    it('restarts with the torch off after the background', async () => {
        const app = await openScan();
        await pressButton('Turn torch on');
        expect(app.camera.isTorchOn()).toBe(true);

        await app.setAppState('background');
        expect(app.camera.isRunning()).toBe(false);

        await app.setAppState('active');
        expect(await screen.findByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
    });

    it('opens Settings when the prompt is denied', async () => {
        const app = await openScan({ cameraSettings: { permission: 'undetermined', promptAnswer: 'denied' } });
        await pressButton('Open Settings');

        expect(app.openedSettings).toEqual(['app']);
    });

    it('starts on return from Settings with the permission granted', async () => {
        const app = await openScan({ cameraSettings: { permission: 'denied' } });
        await screen.findByText('Allow the camera');
        await app.setAppState('background');
        app.camera.configure({ permission: 'granted' });
        await app.setAppState('active');

        expect(await screen.findByText('Point at the QR code on the label')).toBeOnTheScreen();
    });

    it('starts on Retry after a failure', async () => {
        const app = await openScan({ cameraSettings: { failsToStart: true } });
        await screen.findByText('The camera didn’t start');
        app.camera.configure({ failsToStart: false });
        await pressButton('Retry');

        expect(await screen.findByText('Point at the QR code on the label')).toBeOnTheScreen();
    });

    it('is not requested from a suspended mechanic', async () => {
        const app = await openScan({
            account: { status: 'suspended' },
            cameraSettings: { permission: 'undetermined' }
        });
        await screen.findByRole('heading', { name: 'Account suspended' });

        expect(await app.camera.getPermission()).toBe('undetermined');
    });
});

describe('a typed code', () => {
    it('earns points without the camera', async () => {
        const app = await openScan({ cameraSettings: { permission: 'denied' } });
        await submitShortCode(' 7kq२ - m4xa ');

        expect(await screen.findByText('+50 points')).toBeOnTheScreen();
        expect(app.api.getRequests('POST /scan')[0].body).toEqual({ shortCode: '7KQ2M4XA' });
    });

    it('uses up no guess when it is incomplete', async () => {
        const app = await openScan();
        await submitShortCode('7KQ2-M4X');

        expect(await screen.findByText('The code has 8 English letters and digits.')).toBeOnTheScreen();
        expect(app.api.getRequests('POST /scan')).toEqual([]);
    });

    it('stays in its field when it is unknown', async () => {
        await openScan({ replies: { 'POST /scan': replyWithError(404, 'unknown') } });
        await submitShortCode('7KQ2-M4XB');

        expect(await screen.findByText('This code isn’t recognised.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Short code')).toHaveDisplayValue('7KQ2-M4XB');
    });

    it('leaves the camera usable past the guessing limit', async () => {
        const app = await openScan();
        app.api.queueReply(
            'POST /scan',
            replyWithError(429, 'short_code_blocked', { retryAt: '2099-01-05T04:30:00Z' })
        );
        await submitShortCode('7KQ2-M4XB');
        await screen.findByText(/type again after 5 Jan,? 2099, 10:00\sam/);
        await pressButton('Scan another');
        await app.scanCode(LABEL_PAYLOAD);

        expect(await screen.findByText('+50 points')).toBeOnTheScreen();
    });

    it('is not interrupted by a label in view', async () => {
        const app = await openScan();
        await pressButton('Type the code instead');
        await app.scanCode(OTHER_LABEL_PAYLOAD);
        await pressButton('Close');
        await app.scanCode(LABEL_PAYLOAD);
        await screen.findByText('+50 points');

        expect(app.api.getRequests('POST /scan').map(({ body }) => body)).toEqual([{ token: TOKEN }]);
    });
});
