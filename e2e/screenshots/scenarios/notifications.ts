import { notificationsByRole } from '../../../dev/api/fixtures/notifications';
import { neverRespond, replyWithError, replyWithPages } from '../../../dev/api/replies';
import type { AppDriver } from '../appDriver';
import type { Scenario } from '../scenario';

const longNotifications = notificationsByRole.admin.map((notification) => ({
    ...notification,
    isRead: false,
    parameters: {
        ...notification.parameters,
        mechanicName: 'Venkata Subrahmanyam Lakshminarayana Reddy',
        points: 12_345_678
    }
}));

function openInbox(app: AppDriver) {
    return app.press('notifications.title');
}

export const scenarios: Scenario[] = [
    { name: 'bell-overflow', account: 'admin', replies: { 'GET /notifications/unread-count': { unreadCount: 100 } } },
    { name: 'mechanic', account: 'active', run: openInbox },
    { name: 'admin', account: 'admin', run: openInbox },
    {
        name: 'account-events',
        account: 'active',
        usesFixtures: true,
        isTransient: true,
        async run(app) {
            await openInbox(app);
            await app.scrollTo('notifications.type.pin_reset.title');
        }
    },
    {
        name: 'long-values',
        account: 'admin',
        replies: { 'GET /notifications': replyWithPages(longNotifications) },
        run: openInbox
    },
    { name: 'empty', account: 'new', replies: { 'GET /notifications': replyWithPages([]) }, run: openInbox },
    {
        name: 'loading',
        account: 'active',
        isTransient: true,
        replies: { 'GET /notifications': neverRespond },
        run: openInbox
    },
    {
        name: 'error',
        account: 'active',
        replies: { 'GET /notifications': replyWithError(500, 'internal_error') },
        run: openInbox
    },
    {
        name: 'offline',
        account: 'suspended',
        async run(app) {
            await openInbox(app);
            await app.goOffline();
        }
    }
];
