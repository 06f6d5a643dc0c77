export const settings = {
    title: 'Settings',
    menu: {
        verify: 'Verify a part',
        verifyDetail: 'Check a label or a barcode',
        alertsDetail: 'Scans that look suspicious',
        openAlerts: '{{count, number}} to review',
        reports: 'Reports',
        reportsDetail: 'Trends and Excel export',
        parts: 'Parts',
        partsDetail: 'Add, edit or import',
        settingsDetail: 'Point value, bonus, phone'
    },
    businessSection: 'Business',
    pointsSection: 'Points',
    saved: 'Setting saved',
    distributorName: {
        title: 'Distributor name',
        message: 'Mechanics see this name in the app and in invites.',
        label: 'Name'
    },
    supportPhone: {
        title: 'Support phone',
        message: 'Mechanics call this number for help. It must be different from your sign-in number.',
        label: 'Phone number'
    },
    timeZone: {
        title: 'Time zone',
        message: 'Days and months end at midnight in this zone. It’s locked once the first points are given.',
        locked: 'The time zone is locked, because points have already been counted into its days and months.'
    },
    paisePerPoint: {
        title: 'Value of a point',
        message:
            'This sets what every wallet is worth. Existing claims keep their amount. Leave it empty to show points only.',
        label: 'Rupees per point'
    },
    pointValueInvalid: 'Enter rupees like 1 or 0.25, up to {{max}}.',
    minRedeem: {
        title: 'Minimum redemption',
        message: 'The smallest claim that a mechanic can make.',
        label: 'Points'
    },
    referralBonus: {
        title: 'Referral bonus',
        message: 'A mechanic gets this once, when someone they invited makes a first scan.',
        label: 'Points'
    }
} as const;
