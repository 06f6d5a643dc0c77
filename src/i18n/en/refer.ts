export const refer = {
    title: 'Refer a mechanic',
    headline_one: 'Earn {{count, number}} point for every mechanic you bring in',
    headline_other: 'Earn {{count, number}} points for every mechanic you bring in',
    headlineWithoutBonus: 'Invite a mechanic to Pinion',
    yourCode: 'Your referral code',
    copyCode: 'Copy code',
    share: 'Share invite',
    shareFailed: 'Sharing didn’t open. Copy your code and send it yourself.',
    invite: 'I earn points on every genuine part from {{distributorName}} with the Pinion app. Install Pinion and register with my referral code: {{referralCode}}',
    myDistributor: 'my distributor',
    suspended: 'Nobody can register with your code while your account is suspended.',
    howItWorks: 'How it works',
    steps: {
        register: 'They register with your code.',
        approve: 'The distributor approves them.',
        earn: 'You get {{points}} when they scan their first part.'
    },
    referrals: 'Your referrals',
    totals: { referredCount: 'Registered', bonusPaidCount: 'Bonuses', totalBonusPoints: 'Points earned' },
    progress: {
        awaiting_approval: 'Awaiting approval',
        awaiting_first_scan: 'Awaiting first scan',
        bonus_paid: 'Bonus paid',
        not_eligible: 'Not eligible for a bonus'
    },
    emptyTitle: 'No referrals yet',
    emptyMessage: 'Mechanics who register with your code show up here.'
} as const;
