export const mechanics = {
    mechanic: 'Mechanic',
    search: 'Name, mobile, shop or city',
    status: { pending: 'Pending', active: 'Active', rejected: 'Rejected', suspended: 'Suspended', deleted: 'Deleted' },
    sections: { history: 'History', claims: 'Claims', alerts: 'Alerts', manage: 'Manage' },
    empty: {
        pending: {
            title: 'Nobody is waiting',
            message: 'Mechanics who register in the app wait here for your approval.'
        },
        active: { title: 'No mechanics yet', message: 'Add a mechanic yourself, or ask them to register in the app.' },
        rejected: {
            title: 'Nobody is rejected',
            message: 'Registrations you reject stay here, and can be approved later.'
        },
        suspended: {
            title: 'Nobody is suspended',
            message: 'Mechanics you suspend stay here until you reactivate them.'
        },
        history: { title: 'No scans yet', message: 'Scans, bonuses and adjustments show up here.' },
        claims: { title: 'No claims yet', message: 'This mechanic hasn’t redeemed any points.' },
        alerts: { title: 'No alerts', message: 'None of this mechanic’s scans has raised a fraud alert.' }
    },
    call: 'Call {{name}}',
    referredByName: 'Referred by {{name}}',
    alertCount_one: '{{count, number}} alert',
    alertCount_other: '{{count, number}} alerts',
    balance: 'Wallet balance',
    monthPoints: 'This month',
    scanCount: 'Total scans',
    facts: { status: 'Status', registered: 'Registered', referrer: 'Referred by', referralCode: 'Referral code' },
    notice: {
        returning: 'This number had an account that was deleted. It earns no second referral bonus.',
        earlierSuspensionTitle: 'Suspended before',
        earlierSuspension: 'This number had an account that was suspended on {{date}}, and later deleted.',
        suspended: 'Can sign in, but can’t scan or redeem.',
        deleted: 'This mechanic deleted their account. The history stays, without personal details.'
    },
    reasonHint: 'The mechanic will see this.',
    approve: 'Approve',
    approved: '{{name}} is approved',
    add: {
        title: 'Add mechanic',
        pinHint: 'Tell the mechanic this PIN. They can sign in straight away, and change it later.',
        success: '{{name}} can sign in now'
    },
    reject: {
        action: 'Reject',
        title: 'Reject {{name}}?',
        message: 'They won’t be able to sign in. You can still approve them later.',
        placeholder: 'e.g. Couldn’t confirm the shop',
        submit: 'Reject registration',
        success: '{{name}} is rejected'
    },
    suspend: {
        action: 'Suspend',
        title: 'Suspend {{name}}?',
        message: 'They keep their points, but can’t scan or redeem until you reactivate them.',
        placeholder: 'e.g. Scanned labels on unsold stock',
        submit: 'Suspend mechanic',
        success: '{{name}} is suspended'
    },
    reactivate: {
        action: 'Reactivate',
        title: 'Reactivate {{name}}?',
        message: 'They can scan and redeem again straight away. Their wallet holds {{balance}}.',
        submit: 'Reactivate mechanic',
        success: '{{name}} is active again'
    },
    resetPin: {
        action: 'Reset PIN',
        message: 'This signs {{name}} out on every phone, and unlocks sign-in after wrong PINs.',
        newPin: 'New PIN',
        hint: 'Give it by calling {{mobile}} yourself, so you know who gets it.',
        submit: 'Set new PIN',
        success: '{{name}} can sign in with the new PIN'
    },
    correctMobile: {
        action: 'Correct mobile number',
        message: '{{name}} will sign in with this number. The PIN and points stay the same.',
        success: 'Mobile number changed to {{mobile}}'
    },
    adjustPoints: {
        action: 'Adjust points',
        message: 'Only the balance changes. Month points, streak and rank stay the same.',
        points: 'Points',
        currentBalance: 'The balance is {{balance, number}}.',
        balanceChange: 'The balance goes from {{balance, number}} to {{newBalance, number}}.',
        maxDebit: 'You can deduct at most {{balance, number}}.',
        credit: {
            label: 'Add',
            placeholder: 'e.g. Opening balance',
            submit: 'Add points',
            submitPoints: 'Add {{points}}'
        },
        debit: {
            label: 'Deduct',
            placeholder: 'e.g. Labels from unsold stock',
            submit: 'Deduct points',
            submitPoints: 'Deduct {{points}}'
        },
        success: 'The balance is now {{balance, number}}'
    }
} as const;
