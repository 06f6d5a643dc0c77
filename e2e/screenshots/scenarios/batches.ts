import { batches, brakePadBatch, claimedCode, codes, voidedCode } from '../../../dev/api/fixtures/catalog';
import { loseResponse, neverRespond, replyWithError, replyWithPages } from '../../../dev/api/replies';
import type { Batch } from '../../../src/services/schema.gen';
import type { AppDriver } from '../appDriver';
import type { Scenario } from '../scenario';

const largestBatch: Batch = {
    ...brakePadBatch,
    name: 'Brake pads, Diwali offer for the Pune, Satara and Kolhapur dealers',
    partName: 'Front ceramic brake pad set with wear sensor, Bolero Pik-Up 1.7T',
    partSku: 'BP-2041-CER-BOLERO',
    pointsEach: 1000,
    quantity: 5000,
    printedCount: 4980,
    claimedCount: 1840,
    unclaimedCount: 2150,
    voidedCount: 1010
};

const openList = (app: AppDriver) => app.press('tabs.batches');

async function openBatch(app: AppDriver, name = /Brake pads/) {
    await openList(app);
    await app.press(name);
}

async function openCode(app: AppDriver, shortCode = /C5VD-3HRT/) {
    await openBatch(app);
    await app.press(shortCode);
}

async function openVoidCodeSheet(app: AppDriver) {
    await openCode(app);
    await app.press('batches.voidCode.action');
}

async function openMenu(app: AppDriver) {
    await openBatch(app);
    await app.press('batches.actions');
}

async function openForm(app: AppDriver) {
    await openList(app);
    await app.press('batches.new');
}

async function openPartPicker(app: AppDriver) {
    await openForm(app);
    await app.press('parts.choose');
}

async function fillForm(app: AppDriver, pointsEach = '50', quantity = '500') {
    await openPartPicker(app);
    await app.press(/Front brake pad/);
    await app.fill('batches.form.pointsEach', pointsEach);
    await app.fill('batches.form.quantity', quantity);
}

const adminScenarios: Scenario[] = [
    { name: 'list', usesFixtures: false, run: openList },
    {
        name: 'list-long',
        replies: { 'GET /batches': replyWithPages([largestBatch, batches[2], batches[1]]) },
        run: openList
    },
    { name: 'list-empty', replies: { 'GET /batches': replyWithPages([]) }, run: openList },
    { name: 'list-loading', replies: { 'GET /batches': neverRespond }, run: openList },
    { name: 'list-error', replies: { 'GET /batches': replyWithError(500, 'internal_error') }, run: openList },
    {
        name: 'list-offline',
        async run(app) {
            await openList(app);
            await app.goOffline();
        }
    },
    {
        name: 'list-no-results',
        usesFixtures: false,
        async run(app) {
            await openList(app);
            await app.press('common.search');
            await app.fill('batches.search', 'turbocharger');
            await app.waitForText('common.noResultsTitle');
        }
    },
    { name: 'new', run: openForm },
    { name: 'new-part-picker', usesFixtures: false, run: openPartPicker },
    { name: 'new-part-picker-empty', replies: { 'GET /parts': replyWithPages([]) }, run: openPartPicker },
    { name: 'new-filled', usesFixtures: false, run: (app) => fillForm(app) },
    { name: 'new-largest', usesFixtures: false, run: (app) => fillForm(app, '1000', '5000') },
    {
        name: 'new-invalid',
        async run(app) {
            await openForm(app);
            await app.fill('batches.form.quantity', '9000');
            await app.press('batches.form.generate');
        }
    },
    {
        name: 'new-unconfirmed',
        replies: { 'POST /batches': loseResponse },
        async run(app) {
            await fillForm(app);
            await app.press('batches.form.generateCount');
        }
    },
    { name: 'detail', run: (app) => openBatch(app) },
    {
        name: 'detail-long',
        replies: {
            'GET /batches/{id}': largestBatch,
            'GET /batches/{id}/codes': replyWithPages([
                { ...claimedCode, claimedBy: { ...claimedCode.claimedBy, name: 'Venkata Subrahmanyam Reddy' } },
                ...codes.slice(1)
            ])
        },
        run: (app) => openBatch(app)
    },
    {
        name: 'detail-voided',
        replies: { 'GET /batches/{id}/codes': replyWithPages([claimedCode, voidedCode]) },
        run: (app) => openBatch(app, /Clutch plates/)
    },
    { name: 'detail-loading', replies: { 'GET /batches/{id}': neverRespond }, run: (app) => openBatch(app) },
    { name: 'detail-error', replies: { 'GET /batches/{id}': loseResponse }, run: (app) => openBatch(app) },
    { name: 'detail-offline', replies: { 'GET /batches/{id}/codes': loseResponse }, run: (app) => openBatch(app) },
    {
        name: 'detail-search',
        usesFixtures: false,
        async run(app) {
            await openBatch(app, /Brake pads, Pune dealers/);
            await app.fill('batches.searchCodes', '117');
            await app.waitForText(/ 117/);
        }
    },
    {
        name: 'detail-all-claimed',
        replies: {
            'GET /batches/{id}': {
                ...brakePadBatch,
                printedCount: 500,
                claimedCount: 500,
                unclaimedCount: 0,
                voidedCount: 0
            },
            'GET /batches/{id}/codes': replyWithPages([])
        },
        async run(app) {
            await openBatch(app);
            await app.press('batches.codeStatus.unclaimed');
        }
    },
    { name: 'detail-menu', run: openMenu },
    {
        name: 'void-batch',
        async run(app) {
            await openMenu(app);
            await app.press('batches.voidBatch.action');
        }
    },
    { name: 'code-unclaimed', run: (app) => openCode(app) },
    { name: 'code-claimed', run: (app) => openCode(app, /7KQ2-M4XA/) },
    { name: 'void-code', run: openVoidCodeSheet },
    {
        name: 'void-code-conflict',
        isTransient: true,
        replies: { 'POST /codes/{id}/void': replyWithError(409, 'state_conflict') },
        async run(app) {
            await openVoidCodeSheet(app);
            await app.press('batches.voidCode.confirm');
        }
    }
];

export const scenarios = adminScenarios.map((scenario): Scenario => ({
    account: 'admin',
    usesFixtures: true,
    ...scenario
}));
