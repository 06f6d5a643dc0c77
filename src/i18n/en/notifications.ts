export const notifications = {
    title: 'Notifications',
    titleWithCount: 'Notifications, {{count, number}} unread',
    new: 'New',
    emptyTitle: 'No notifications yet',
    emptyMessage: {
        admin: 'New registrations, claims and fraud alerts will appear here.',
        mechanic: 'Payments, bonuses and news about your account will appear here.'
    },
    backToHome: 'Back to Home',
    alertBody: {
        repeat_claim: '{{name}} scanned a label that was already claimed.',
        unknown_code: '{{name}} scanned an unknown code.',
        voided_code: '{{name}} scanned a voided label.',
        rapid_scans: '{{name}} scanned many labels in a few minutes.'
    },
    type: {
        registration_submitted: { title: 'New registration', body: '{{name}} asked to join.' },
        registration_approved: {
            title: 'Account approved',
            body: 'Welcome to Pinion. Scan a part to earn your first points.'
        },
        account_suspended: {
            title: 'Account suspended',
            body: 'You can’t scan or redeem for now. Talk to your distributor.'
        },
        account_reactivated: { title: 'Account active again', body: 'You can scan and redeem again.' },
        pin_reset: { title: 'PIN reset', body: 'A new PIN was set for your account.' },
        sign_in_locked: {
            title: 'Sign-in locked',
            body: 'A wrong PIN was entered too many times. If that was not you, change your PIN.'
        },
        claim_created: { title: 'New claim', body: '{{name}} claimed {{points}}.' },
        claim_paid: { title: 'Claim paid', body: 'Your claim for {{points}} has been paid.' },
        claim_rejected: { title: 'Claim rejected', body: '{{points}} went back to your wallet.' },
        referral_bonus: { title: 'Referral bonus', body: '{{name}} made a first scan. You earned {{points}}.' },
        points_adjusted: {
            title: 'Balance adjusted',
            body: 'Your distributor added {{points}}.',
            debitBody: 'Your distributor deducted {{points}}.'
        },
        fraud_alert_raised: { title: 'Fraud alert', body: 'A scan by {{name}} needs your review.' }
    }
} as const;
