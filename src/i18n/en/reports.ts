export const reports = {
    title: 'Reports',
    presets: {
        last7Days: '7 days',
        last30Days: '30 days',
        last365Days: 'Year',
        thisMonth: 'This month',
        lastMonth: 'Last month'
    },
    from: 'From',
    to: 'To',
    maxLength: 'A report covers at most {{dayCount}} days.',
    pointsIssued: 'Points issued',
    pointsRedeemed: 'Points redeemed',
    change: { versusPrevious: 'vs previous', flat: 'Level with previous', noPrevious: 'Previous period: 0' },
    pointsOutstanding: 'Points outstanding',
    outstandingCaption: 'Unpaid as of today',
    outstandingWorth: '{{amount}} as of today',
    newMechanics: 'New mechanics',
    newMechanicsCaption: 'Joined in these dates',
    scanCount_one: '{{count, number}} scan',
    scanCount_other: '{{count, number}} scans',
    chart: {
        title: 'Scans per day',
        total: '{{scanCount, number}} in all',
        weekly: 'Each bar is the daily average of one week.',
        earlier: 'Earlier dates',
        later: 'Later dates'
    },
    noScansTitle: 'No scans in these dates',
    noScansMessage: 'Pick a longer range to see the chart and the top parts.',
    topParts: 'Top parts',
    scansUnit: 'Scans',
    topMechanics: 'Top mechanics',
    pointsUnit: 'Points',
    export: {
        title: 'Export to Excel',
        message: '{{range}}, in four sheets',
        scans: { title: 'Scans', detail: 'Who scanned which part, and when' },
        claims: { title: 'Claims', detail: 'Points, amount and status' },
        adjustments: { title: 'Bonuses and adjustments', detail: 'Points and their reasons' },
        mechanics: { title: 'Mechanics', detail: 'Opening to closing balance' },
        download: 'Download',
        opened: 'The download is opening in your browser',
        noBrowser: 'No browser could open the download. Install or turn on a browser, then try again.'
    }
} as const;
