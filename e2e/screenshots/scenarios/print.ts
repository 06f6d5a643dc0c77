import { brakePadBatch } from '../../../dev/api/fixtures/catalog';
import { FAKE_PRINTER, FAKE_WATCH, type FakePrinterSettings } from '../../../dev/printer/fakePrinter';
import { createPrintReplies } from '../../../dev/printer/printReplies';
import type { Batch } from '../../../src/services/schema.gen';
import type { AppDriver } from '../appDriver';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

type Step = (app: AppDriver) => Promise<unknown>;

const LARGE_BATCH = { quantity: 5000, printedCount: 4187, unclaimedCount: 4310 };

function createScenario(name: string, batch: Partial<Batch>, ...steps: Step[]): Scenario {
    return {
        name,
        account: 'admin',
        replies: createPrintReplies(batch),
        async run(app) {
            await app.configurePrinter({ bytesPerSecond: null });
            await app.press('tabs.batches');
            await app.press(new RegExp(brakePadBatch.name));
            await app.press('batches.printLabels');
            await app.waitForText('print.printer.choose');
            for (const step of steps) {
                await step(app);
            }
        }
    };
}

function configurePrinter(settings: Partial<FakePrinterSettings>): Step {
    return (app) => app.configurePrinter(settings);
}

function configureAfterFourLabels(settings: Partial<FakePrinterSettings>): Step {
    return (app) => app.page.evaluate((changes) => window.fakes.printer.configureAfterLabels(4, changes), settings);
}

function printUntil(status: 'stopped' | 'finished'): Step {
    return async (app) => {
        await app.press('print.actions.start');
        await app.waitForText(`print.status.${status}`);
    };
}

const openPrinterSheet = pressInOrder('print.printer.choose');

async function connectPrinter(app: AppDriver) {
    await openPrinterSheet(app);
    await app.press(new RegExp(FAKE_PRINTER.name));
}

async function startSlowJob(app: AppDriver) {
    await app.configurePrinter({ bytesPerSecond: 2_500 });
    await app.press('print.actions.resume');
    await app.waitForText('print.progress.hoursLeft');
}

async function voidBatchDuringJob(app: AppDriver) {
    app.api.setReply('GET /batches/{id}', { ...brakePadBatch, status: 'voided', unclaimedCount: 0 });
    await app.press('print.actions.start');
    await app.waitForText('print.emptyTitle');
}

async function fillReprintRange(app: AppDriver, firstLabel: string, lastLabel: string) {
    await app.press('print.reprint.title');
    await app.fill('print.reprint.firstLabel', firstLabel);
    await app.fill('print.reprint.lastLabel', lastLabel);
    await app.press('print.reprint.submit');
}

export const scenarios: Scenario[] = [
    createScenario('first-use', {}),
    createScenario('choose-printer', {}, openPrinterSheet),
    createScenario('searching', {}, configurePrinter({ bytesPerSecond: 1 }), openPrinterSheet),
    createScenario('bluetooth-off', {}, configurePrinter({ phoneErrorCode: 'bluetooth_off' }), openPrinterSheet),
    createScenario(
        'permission-denied',
        {},
        configurePrinter({ phoneErrorCode: 'permission_denied' }),
        openPrinterSheet
    ),
    createScenario('location-off', {}, configurePrinter({ phoneErrorCode: 'location_off' }), openPrinterSheet),
    createScenario('nothing-found', {}, configurePrinter({ isPoweredOn: false }), openPrinterSheet),
    createScenario('unsupported-printer', {}, openPrinterSheet, pressInOrder(new RegExp(FAKE_WATCH.name))),
    createScenario(
        'connection-failed',
        {},
        connectPrinter,
        configurePrinter({ isPoweredOn: false }),
        printUntil('stopped')
    ),
    createScenario('nothing-to-print', {}, connectPrinter, voidBatchDuringJob),
    createScenario('ready', {}, connectPrinter),
    createScenario(
        'wide-paper-long-name',
        { ...LARGE_BATCH, partName: 'Bosch क्लच प्लेट और प्रेशर प्लेट किट, 200 mm, हैवी ड्यूटी ट्रैक्टर के लिए' },
        connectPrinter,
        pressInOrder(/80 mm/)
    ),
    createScenario('printing', LARGE_BATCH, connectPrinter, startSlowJob),
    createScenario('leave', LARGE_BATCH, connectPrinter, startSlowJob, pressInOrder('common.back')),
    createScenario(
        'paused-without-status',
        LARGE_BATCH,
        configurePrinter({ reportsStatus: false }),
        connectPrinter,
        startSlowJob,
        pressInOrder('print.actions.pause'),
        (app) => app.waitForText('print.status.paused')
    ),
    createScenario(
        'disconnected',
        {},
        connectPrinter,
        configureAfterFourLabels({ isPoweredOn: false }),
        printUntil('stopped')
    ),
    createScenario(
        'paper-out',
        {},
        connectPrinter,
        configureAfterFourLabels({ hasPaper: false }),
        printUntil('stopped')
    ),
    createScenario('offline', {}, connectPrinter, (app) => app.goOffline(), printUntil('stopped')),
    createScenario('complete', {}, connectPrinter, printUntil('finished')),
    createScenario('correction', LARGE_BATCH, pressInOrder('print.correction.title'), (app) =>
        app.fill('print.correction.field', '4180')
    ),
    createScenario('reprint', LARGE_BATCH, connectPrinter, (app) => fillReprintRange(app, '4100', '4500')),
    createScenario(
        'reprint-stopped',
        LARGE_BATCH,
        connectPrinter,
        configureAfterFourLabels({ isPoweredOn: false }),
        (app) => fillReprintRange(app, '101', '1300'),
        (app) => app.waitForText('print.status.stopped')
    ),
    createScenario('test-label', {}, connectPrinter, pressInOrder('print.testLabel.title')),
    createScenario('fast-mode', {}, connectPrinter, pressInOrder('print.fastMode.title', 'print.testLabel.print'))
];
