import { loseResponse, neverRespond, replyWithPages } from '../../../dev/api/replies';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const account = 'admin';
const alertsPath = ['tabs.more', 'fraudAlerts.title'];
const openAlerts = pressInOrder(...alertsPath);

export const scenarios: Scenario[] = [
    ...['repeat_claim', 'unknown_code', 'voided_code', 'rapid_scans'].map((type) => ({
        name: type.replace('_', '-'),
        account,
        run: pressInOrder(...alertsPath, `fraudAlerts.type.${type}`)
    })),
    { name: 'dismissed', account, run: pressInOrder(...alertsPath, 'fraudAlerts.status.dismissed') },
    {
        name: 'suspend',
        account,
        run: pressInOrder(...alertsPath, 'fraudAlerts.type.repeat_claim', 'fraudAlerts.suspendMechanic')
    },
    { name: 'empty', account, replies: { 'GET /admin/fraud-alerts': replyWithPages([]) }, run: openAlerts },
    { name: 'loading', account, replies: { 'GET /admin/fraud-alerts': neverRespond }, run: openAlerts },
    { name: 'error', account, replies: { 'GET /admin/fraud-alerts': loseResponse }, run: openAlerts }
];
