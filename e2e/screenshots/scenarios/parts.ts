import { brakePadPart, importResult, parts } from '../../../dev/api/fixtures/catalog';
import { loseResponse, neverRespond, replyWithError, replyWithPages } from '../../../dev/api/replies';
import type { RowError } from '../../../src/services/schema.gen';
import type { AppDriver } from '../appDriver';
import type { Scenario } from '../scenario';

const OVERSIZED_BYTE_COUNT = 13_000_000;

const longPart = {
    ...brakePadPart,
    name: 'Front ceramic brake pad set with wear sensor and fitting kit, Bolero Pik-Up 1.7T',
    sku: 'BP-2041-CER-BOLERO-PIKUP'
};

const rowErrors: RowError[] = [
    { rowNumber: 14, field: 'barcode', code: 'scientific_notation', value: '8.90123E+12' },
    { rowNumber: 15, field: 'barcode', code: 'scientific_notation', value: '8.90456E+12' },
    { rowNumber: 88, field: 'sku', code: 'required', value: '' },
    { rowNumber: 131, field: 'sku', code: 'duplicate', value: 'BP-2041' },
    { rowNumber: 240, field: 'name', code: 'garbled_text', value: '????? ???' },
    { rowNumber: 302, field: 'name', code: 'too_long', value: longPart.name },
    { rowNumber: 577, field: 'barcode', code: 'formula_error', value: '#N/A' },
    { rowNumber: 901, code: 'extra_cells', value: '' },
    { rowNumber: 1204, code: 'unbalanced_quote', value: '' },
    { rowNumber: 2950, field: 'barcode', code: 'taken', value: '8901234567890' }
];
const invalidRowsReplies = {
    'POST /parts/import': replyWithError(400, 'import_invalid_rows', { rowErrors, rowErrorCount: 132 })
};

async function openList(app: AppDriver) {
    await app.press('tabs.more');
    await app.press('settings.menu.partsDetail');
}

async function openNewPart(app: AppDriver) {
    await openList(app);
    await app.press('parts.new');
}

async function openPart(app: AppDriver) {
    await openList(app);
    await app.press(/Front brake pad/);
}

async function openImport(app: AppDriver) {
    await openList(app);
    await app.press('parts.import.action');
}

async function chooseFile(app: AppDriver, byteCount = 148_000) {
    await openImport(app);
    app.queueFile('Price list, January.xlsx', 'x'.repeat(byteCount));
    await app.press('parts.import.choose');
    await app.waitForText(/Price list/);
}

const adminScenarios: Scenario[] = [
    { name: 'list', run: openList },
    {
        name: 'list-long',
        replies: { 'GET /parts': replyWithPages([longPart, { ...parts[0], name: 'क्लच प्लेट और प्रेशर प्लेट किट' }]) },
        run: openList
    },
    { name: 'list-empty', replies: { 'GET /parts': replyWithPages([]) }, run: openList },
    { name: 'list-loading', replies: { 'GET /parts': neverRespond }, run: openList },
    { name: 'list-error', replies: { 'GET /parts': loseResponse }, run: openList },
    {
        name: 'list-no-results',
        async run(app) {
            await openList(app);
            await app.fill('parts.search', 'turbocharger');
            await app.waitForText('common.noResultsTitle');
        }
    },
    { name: 'new', run: openNewPart },
    {
        name: 'new-invalid',
        async run(app) {
            await openNewPart(app);
            await app.press('parts.save');
        }
    },
    {
        name: 'scan-barcode',
        async run(app) {
            await openNewPart(app);
            await app.press('parts.scanBarcode');
        }
    },
    { name: 'edit', run: openPart },
    { name: 'edit-loading', replies: { 'GET /parts/{id}': neverRespond }, run: openPart },
    { name: 'edit-error', replies: { 'GET /parts/{id}': loseResponse }, run: openPart },
    {
        name: 'edit-sku-taken',
        replies: { 'PATCH /parts/{id}': replyWithError(409, 'sku_taken') },
        async run(app) {
            await openPart(app);
            await app.fill('parts.sku', 'OF-1108');
            await app.press('parts.save');
        }
    },
    { name: 'import', run: openImport },
    { name: 'import-checking', replies: { 'POST /parts/import': neverRespond }, run: (app) => chooseFile(app) },
    {
        name: 'import-preview',
        replies: {
            'POST /parts/import': { ...importResult, createdCount: 2480, updatedCount: 136, unchangedCount: 384 }
        },
        run: (app) => chooseFile(app)
    },
    {
        name: 'import-up-to-date',
        replies: {
            'POST /parts/import': {
                createdCount: 0,
                updatedCount: 0,
                unchangedCount: 1,
                previewRows: importResult.previewRows.slice(-1)
            }
        },
        run: (app) => chooseFile(app)
    },
    { name: 'import-row-errors', replies: invalidRowsReplies, run: (app) => chooseFile(app) },
    {
        name: 'import-row-errors-end',
        replies: invalidRowsReplies,
        async run(app) {
            await chooseFile(app);
            await app.scrollTo('parts.import.andMore');
        }
    },
    {
        name: 'import-no-header',
        replies: { 'POST /parts/import': replyWithError(400, 'import_no_header') },
        run: (app) => chooseFile(app)
    },
    { name: 'import-too-large', run: (app) => chooseFile(app, OVERSIZED_BYTE_COUNT) },
    { name: 'import-interrupted', replies: { 'POST /parts/import': loseResponse }, run: (app) => chooseFile(app) },
    {
        name: 'import-unconfirmed',
        async run(app) {
            await chooseFile(app);
            await app.waitForText('parts.import.preview');
            app.api.setReply('POST /parts/import', loseResponse);
            await app.press('parts.import.confirm');
        }
    }
];

export const scenarios = adminScenarios.map((scenario): Scenario => ({ account: 'admin', ...scenario }));
