import { distributor } from '../../../dev/api/fixtures/accounts';
import { emptySummary, summary } from '../../../dev/api/fixtures/reports';
import { loseResponse, neverRespond, replyWithPages } from '../../../dev/api/replies';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const account = 'admin';
const openScans = pressInOrder('adminHome.todayScans.title');

export const scenarios: Scenario[] = [
    { name: 'home', account },
    { name: 'first-steps', account, replies: { 'GET /admin/summary': emptySummary } },
    {
        name: 'first-steps-started',
        account,
        replies: {
            'GET /admin/summary': { ...emptySummary, firstSteps: { ...emptySummary.firstSteps, hasBatch: true } }
        }
    },
    {
        name: 'large-values',
        account,
        replies: {
            'GET /distributor': { ...distributor, name: 'Shree Siddhivinayak Automobile Spares and Accessories' },
            'GET /admin/summary': {
                ...summary,
                pendingRegistrationCount: 1284,
                openClaimCount: 612,
                openClaimPoints: 12_345_678,
                todayScanCount: 123_456
            }
        }
    },
    { name: 'loading', account, replies: { 'GET /admin/summary': neverRespond } },
    { name: 'error', account, replies: { 'GET /admin/summary': loseResponse } },
    { name: 'offline', account, run: (app) => app.goOffline() },
    { name: 'scans', account, run: openScans },
    {
        name: 'scans-detail',
        account,
        usesFixtures: true,
        run: pressInOrder('adminHome.todayScans.title', /Ravi Kumar/)
    },
    { name: 'scans-empty', account, replies: { 'GET /admin/scans': replyWithPages([]) }, run: openScans }
];
