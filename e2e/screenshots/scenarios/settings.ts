import { settings } from '../../../dev/api/fixtures/accounts';
import { pressInOrder } from '../pressInOrder';
import type { Scenario } from '../scenario';

const account = 'admin';
const settingsPath = ['tabs.more', 'settings.title'];

export const scenarios: Scenario[] = [
    { name: 'more', account, run: pressInOrder('tabs.more') },
    { name: 'settings', account, run: pressInOrder(...settingsPath) },
    { name: 'point-value', account, run: pressInOrder(...settingsPath, 'settings.paisePerPoint.title') },
    { name: 'time-zone-locked', account, run: pressInOrder(...settingsPath, 'settings.timeZone.title') },
    {
        name: 'time-zone',
        account,
        replies: { 'GET /admin/settings': { ...settings, isTimeZoneLocked: false } },
        run: pressInOrder(...settingsPath, 'settings.timeZone.title')
    }
];
