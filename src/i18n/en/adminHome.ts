export const adminHome = {
    waitingTitle: 'Waiting for you',
    nothingWaiting: 'Nothing waiting',
    pendingRegistrations: 'Pending registrations',
    oldestRegistration: 'Oldest: {{age}}',
    openClaims: 'Open claims',
    pointsToPay_one: '{{count, number}} point to pay',
    pointsToPay_other: '{{count, number}} points to pay',
    openFraudAlerts: 'Open fraud alerts',
    newAlertsToday: '{{count, number}} new today',
    noNewAlertsToday: 'None new today',
    shortcuts: {
        title: 'Shortcuts',
        newBatch: 'New batch',
        verify: 'Verify a part',
        reports: 'Reports',
        parts: 'Parts'
    },
    firstSteps: {
        title: 'First steps',
        supportPhone: {
            title: 'Add a support phone',
            detail: 'So mechanics can call you',
            done: 'Support phone added'
        },
        batch: { title: 'Create your first batch', detail: 'QR labels for one part', done: 'First batch created' },
        mechanic: { title: 'Add your first mechanic', detail: 'Or ask them to register', done: 'First mechanic joined' }
    },
    todayScans: {
        title: 'Today’s scans',
        search: 'Mechanic, part or code',
        emptyTitle: 'No scans yet today',
        emptyMessage: 'Each label that a mechanic scans today shows up here.',
        openReports: 'See earlier days',
        code: 'Code',
        points: 'Points',
        time: 'Scanned'
    }
} as const;
