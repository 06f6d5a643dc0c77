import { summarizeMechanic, topMechanic } from '../../../dev/api/fixtures/accounts';
import { brakePadBatch, brakePadPart, claimedCode, unclaimedCode, voidedCode } from '../../../dev/api/fixtures/catalog';
import { getTimeHoursAgo } from '../../../dev/api/fixtures/values';
import { loseResponse, neverRespond } from '../../../dev/api/replies';
import type { Code, LaterAttempt } from '../../../src/services/schema.gen';
import { formatQrPayload } from '../../../src/utils/labelCode';
import type { AppDriver } from '../appDriver';
import type { Scenario } from '../scenario';

const laterAttempt = {
    mechanic: summarizeMechanic(topMechanic),
    occurrenceCount: 2,
    lastOccurredAt: getTimeHoursAgo(1)
};

function createLabelReplies(code: Code, laterAttempts: LaterAttempt[] = []): Scenario['replies'] {
    return { 'GET /verify': { result: 'genuine', part: brakePadPart, batch: brakePadBatch, code, laterAttempts } };
}

async function openVerify(app: AppDriver) {
    await app.press('tabs.more');
    await app.press('settings.menu.verifyDetail');
}

async function scanLabel(app: AppDriver) {
    await openVerify(app);
    await app.scanCode(formatQrPayload(claimedCode.token));
}

async function scanBarcode(app: AppDriver) {
    await openVerify(app);
    await app.scanCode(brakePadPart.barcode, 'barcode');
    await app.waitForText('verify.another');
}

async function typeShortCode(app: AppDriver) {
    await openVerify(app);
    await app.press('camera.typeCode');
    await app.fill('camera.shortCode.label', '7KQ2-M4XA');
}

const adminScenarios: Scenario[] = [
    { name: 'camera', run: openVerify },
    {
        name: 'camera-denied',
        async run(app) {
            await app.configureCamera({ permission: 'denied' });
            await openVerify(app);
        }
    },
    { name: 'checking', replies: { 'GET /verify': neverRespond }, run: scanLabel },
    { name: 'genuine-claimed', replies: createLabelReplies(claimedCode), run: scanLabel },
    { name: 'genuine-unclaimed', replies: createLabelReplies(unclaimedCode), run: scanLabel },
    { name: 'later-attempts', replies: createLabelReplies(claimedCode, [laterAttempt]), run: scanLabel },
    { name: 'voided', replies: createLabelReplies(voidedCode), run: scanLabel },
    { name: 'not-recognised', run: scanLabel },
    { name: 'known-part', replies: { 'GET /verify': { result: 'known_part', part: brakePadPart } }, run: scanBarcode },
    { name: 'unknown-barcode', replies: { 'GET /verify': { result: 'unknown_barcode' } }, run: scanBarcode },
    { name: 'offline', replies: { 'GET /verify': loseResponse }, run: scanLabel },
    { name: 'typed', run: typeShortCode },
    {
        name: 'typed-not-recognised',
        async run(app) {
            await typeShortCode(app);
            await app.press('verify.submit');
        }
    }
];

export const scenarios = adminScenarios.map((scenario): Scenario => ({ account: 'admin', ...scenario }));
