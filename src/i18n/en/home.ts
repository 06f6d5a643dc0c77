export const home = {
    greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
    balance: 'Wallet balance',
    balanceUnavailable: 'Not loaded yet',
    pointsUnit_one: 'point',
    pointsUnit_other: 'points',
    worth: 'Worth {{amount}}',
    heldPoints: '{{points}} in open claims',
    thisMonth: 'This month',
    streak: 'Streak',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    rank: 'Rank',
    redeem: 'Redeem',
    refer: 'Refer',
    recentActivity: 'Recent activity',
    howToEarn: 'How to earn',
    steps: {
        find: { title: 'Find the label', detail: 'It’s the QR sticker on the box.' },
        scan: { title: 'Scan it', detail: 'You get the points at once.' },
        redeem: { title: 'Redeem your points', detail: 'Get paid by UPI or in person.' }
    },
    suspended: {
        title: 'Account suspended',
        message: 'You can’t scan or redeem until your distributor reactivates your account.',
        reason: 'Reason: {{reason}}'
    }
} as const;
