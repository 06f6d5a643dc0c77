import { unclaimedCode } from '../../../dev/api/fixtures/catalog';
import { getTimeDaysAgo } from '../../../dev/api/fixtures/values';
import { loseResponse, neverRespond, replyWithError } from '../../../dev/api/replies';
import type { Reply } from '../../../dev/api/routes';
import type { FakeCameraSettings } from '../../../dev/fakes/fakeCamera';
import { formatQrPayload } from '../../../src/utils/labelCode';
import type { AppDriver } from '../appDriver';
import type { Scenario } from '../scenario';

const claimedAt = getTimeDaysAgo(4);
const retryAt = getTimeDaysAgo(-1);

function scanLabel(app: AppDriver) {
    return app.scanCode(formatQrPayload(unclaimedCode.token));
}

async function submitShortCode(app: AppDriver, text = '7KQ2-M4XA') {
    await app.press('camera.typeCode');
    await app.fill('camera.shortCode.label', text);
    await app.press('scan.submitCode');
}

function createScenario(name: string, run?: Scenario['run'], reply?: Reply<'POST /scan'>): Scenario {
    return {
        name,
        account: 'active',
        replies: reply && { 'POST /scan': reply },
        async run(app) {
            await app.press('scan.title');
            await run?.(app);
        }
    };
}

function createCameraScenario(name: string, settings: Partial<FakeCameraSettings>): Scenario {
    return {
        name,
        account: 'active',
        async run(app) {
            await app.configureCamera(settings);
            await app.press('scan.title');
        }
    };
}

export const scenarios: Scenario[] = [
    createScenario('viewfinder'),
    createScenario('torch-offline', async (app) => {
        await app.press('camera.torchOn');
        await app.goOffline();
    }),
    { ...createScenario('checking', scanLabel, neverRespond), isTransient: true },
    { ...createScenario('success', scanLabel), isTransient: true },
    {
        ...createScenario('success-large-values', scanLabel, {
            points: 1000,
            partName: 'Front suspension lower control arm with ball joint and bushes, left side',
            balance: 12_345_678
        }),
        isTransient: true
    },
    createScenario('already-claimed', scanLabel, replyWithError(409, 'already_claimed', { claimedAt })),
    createScenario('already-yours', scanLabel, replyWithError(409, 'already_yours', { claimedAt })),
    createScenario('unknown', scanLabel, replyWithError(404, 'unknown')),
    createScenario(
        'foreign',
        async (app) => {
            await app.scanCode('https://parts.example/brake-pads');
            await app.waitForText('scan.failures.foreign.title');
        },
        replyWithError(404, 'unknown')
    ),
    createScenario('voided', scanLabel, replyWithError(409, 'voided')),
    createScenario('rate-limited', scanLabel, replyWithError(429, 'rate_limited', { retryAt })),
    createScenario('unconfirmed', scanLabel, loseResponse),
    createScenario('offline', async (app) => {
        await app.goOffline();
        await scanLabel(app);
    }),
    { ...createScenario('suspended'), account: 'suspended' },
    createCameraScenario('permission-denied', { permission: 'denied' }),
    createCameraScenario('camera-failed', { failsToStart: true }),
    createScenario('type-code', (app) => app.press('camera.typeCode')),
    createScenario('type-code-incomplete', (app) => submitShortCode(app, '7KQ2')),
    createScenario('type-code-unknown', submitShortCode, replyWithError(404, 'unknown')),
    createScenario('type-code-blocked', submitShortCode, replyWithError(429, 'short_code_blocked', { retryAt }))
];
