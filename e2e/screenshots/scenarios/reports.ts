import { report } from '../../../dev/api/fixtures/reports';
import { loseResponse, neverRespond, replyWithError } from '../../../dev/api/replies';
import type { Report } from '../../../src/services/schema.gen';
import { addDays, countDaysBetween } from '../../../src/utils/localDate';
import type { AppDriver } from '../appDriver';
import type { Scenario } from '../scenario';

const emptyReport: Report = {
    pointsIssued: 0,
    pointsRedeemed: 0,
    pointsOutstanding: 0,
    previousPeriod: { pointsIssued: 0, pointsRedeemed: 0 },
    scanCount: 0,
    scansPerDay: report.scansPerDay.map(({ date }) => ({ date, scanCount: 0 })),
    topParts: [],
    topMechanics: [],
    newMechanicCount: 0
};

function createLargeReport({ query }): Report {
    const scansPerDay = Array.from({ length: countDaysBetween(query.from, query.to) + 1 }, (_, index) => ({
        date: addDays(query.from, index),
        scanCount: Math.round(6000 + index * 12 + 1500 * Math.sin(index / 20))
    }));
    return {
        pointsIssued: 128_450_900,
        pointsRedeemed: 96_310_500,
        pointsOutstanding: 41_877_350,
        previousPeriod: { pointsIssued: 9_200_000, pointsRedeemed: 104_000_000 },
        scanCount: scansPerDay.reduce((sum, day) => sum + day.scanCount, 0),
        scansPerDay,
        topParts: report.topParts.map((part) => ({
            ...part,
            name: `${part.name} with wear sensor and fitting kit, Bolero Pik-Up 1.7T`,
            scanCount: part.scanCount * 100
        })),
        topMechanics: [
            { ...report.topMechanics[0], name: 'Venkata Subrahmanyam Reddy', points: 1_148_000 },
            { ...report.topMechanics[1], name: '' }
        ],
        newMechanicCount: 11_240
    };
}

async function openReports(app: AppDriver) {
    await app.press('tabs.more');
    await app.press('settings.menu.reportsDetail');
}

async function openPreset(app: AppDriver, preset: string) {
    await openReports(app);
    await app.press(`reports.presets.${preset}`);
}

async function openLastDays(app: AppDriver, dayCount: number) {
    await openReports(app);
    await app.press('reports.from');
    const dateInput = app.page.getByLabel('Date', { exact: true });
    await dateInput.fill(addDays(await dateInput.getAttribute('max'), 1 - dayCount));
    await app.page.getByRole('button', { name: 'Select' }).click();
}

async function scrollToRankings(app: AppDriver) {
    await openReports(app);
    await app.scrollTo('reports.topParts');
}

async function openExport(app: AppDriver) {
    await openReports(app);
    await app.press('reports.export.title');
}

const adminScenarios: Scenario[] = [
    { name: '1-day', run: (app) => openLastDays(app, 1) },
    { name: '7-days', run: (app) => openPreset(app, 'last7Days') },
    { name: '30-days', run: openReports },
    { name: '62-days', run: (app) => openLastDays(app, 62) },
    { name: '63-days', run: (app) => openLastDays(app, 63) },
    { name: '366-days', run: (app) => openLastDays(app, 366) },
    { name: 'top-parts', run: scrollToRankings },
    {
        name: 'top-mechanics',
        async run(app) {
            await openReports(app);
            await app.scrollTo('reports.topMechanics');
        }
    },
    {
        name: 'large',
        replies: { 'GET /admin/reports': createLargeReport },
        run: (app) => openPreset(app, 'last365Days')
    },
    { name: 'large-rankings', replies: { 'GET /admin/reports': createLargeReport }, run: scrollToRankings },
    { name: 'empty', replies: { 'GET /admin/reports': emptyReport }, run: openReports },
    { name: 'loading', replies: { 'GET /admin/reports': neverRespond }, run: openReports },
    { name: 'error', replies: { 'GET /admin/reports': loseResponse }, run: openReports },
    {
        name: 'offline',
        async run(app) {
            await openReports(app);
            await app.goOffline();
        }
    },
    { name: 'export', run: openExport },
    {
        name: 'export-too-large',
        replies: { 'POST /admin/exports': replyWithError(400, 'export_too_large') },
        async run(app) {
            await openExport(app);
            await app.press('reports.export.download');
        }
    }
];

export const scenarios = adminScenarios.map((scenario): Scenario => ({ account: 'admin', ...scenario }));
