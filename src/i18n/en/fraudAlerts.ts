export const fraudAlerts = {
    title: 'Fraud alerts',
    search: 'Mechanic or short code',
    status: { open: 'Open', actioned: 'Actioned', dismissed: 'Dismissed' },
    type: {
        all: 'All',
        repeat_claim: 'Repeat claim',
        unknown_code: 'Unknown code',
        voided_code: 'Voided code',
        rapid_scans: 'Rapid scans'
    },
    explanation: {
        repeat_claim: 'Two mechanics scanned the same label. The second is often the honest buyer, so ask both.',
        unknown_code: 'This isn’t one of your codes. It could be a fake part, the maker’s own QR, or a guess.',
        voided_code: 'A label that you voided was scanned. No points were given.',
        rapid_scans: 'More than 20 scans in 10 minutes, and the points were given. Check that these parts were sold.'
    },
    occurrences_one: 'once',
    occurrences_other: '{{count, number}} times',
    scannedFirst: 'Got the points',
    scannedLater: 'Scanned later, refused',
    isSuspended: 'Suspended',
    lastPayload: 'Last code tried',
    dismiss: 'Dismiss',
    dismissed: 'Alert dismissed',
    suspend: 'Suspend',
    suspendMechanic: 'Suspend mechanic',
    suspendTitle: 'Suspend {{name}}?',
    suspendWhichTitle: 'Suspend which mechanic?',
    suspendMessage: 'They keep their points but can’t scan or redeem until you reactivate them.',
    mechanic: 'Mechanic',
    mechanicRequired: 'Choose a mechanic.',
    reasonHint: 'The mechanic will see this.',
    suspended: 'Mechanic suspended',
    emptyTitle: 'No alerts',
    emptyTypeTitle: 'No alerts of this type',
    emptyMessage: {
        open: 'Scans that look suspicious will appear here for you to review.',
        actioned: 'Alerts that led to a suspension will appear here.',
        dismissed: 'Alerts that you dismiss will appear here.'
    }
} as const;
