export const redeem = {
    title: 'Redeem points',
    amount: 'Points to redeem',
    limits: 'At least {{minRedeem, number}}, up to {{balance, number}}',
    amountInvalid: 'Enter a whole number of points.',
    amountTooSmall: 'The minimum is {{minRedeem, number}}.',
    amountTooLarge: 'Your wallet has only {{balance, number}}.',
    all: 'All',
    payToUpi: 'Pay to UPI',
    payToUpiWithAmount: 'Get {{amount}} by UPI',
    collectInPerson: 'Collect in person',
    collectInPersonWithAmount: 'Collect {{amount}}',
    fromDistributor: 'From your distributor',
    addUpi: 'Add UPI',
    upi: 'UPI',
    payment: 'Payment',
    status: 'Status',
    youReceive: 'You receive',
    thisClaim: 'This claim',
    remainingBalance: 'Left in wallet',
    holdNote: 'These points are held until your distributor pays. If the claim is rejected, you get them back.',
    submit_one: 'Redeem {{count, number}} point',
    submit_other: 'Redeem {{count, number}} points',
    confirmTitle_one: 'Redeem {{count, number}} point?',
    confirmTitle_other: 'Redeem {{count, number}} points?',
    confirmMessage: 'The points leave your wallet now. Your rank doesn’t change.',
    confirm: 'Send claim',
    openClaims_one: '{{count, number}} open claim',
    openClaims_other: '{{count, number}} open claims',
    awaitingPayment_one: '{{count, number}} point awaiting payment',
    awaitingPayment_other: '{{count, number}} points awaiting payment',
    belowMinimumTitle: 'Not enough points yet',
    belowMinimumMessage_one: 'You can redeem once your wallet has {{count, number}} point.',
    belowMinimumMessage_other: 'You can redeem once your wallet has {{count, number}} points.',
    pointsToMinimum_one: '{{count, number}} more point to redeem',
    pointsToMinimum_other: '{{count, number}} more points to redeem',
    pointsToAmount_one: '{{count, number}} more point to redeem {{amount}}',
    pointsToAmount_other: '{{count, number}} more points to redeem {{amount}}',
    progress: '{{balance, number}} of {{minRedeem, number}} points',
    sent: {
        title: 'Claim sent',
        message_one: '{{count, number}} point is held for this claim. You’ll be notified when it’s paid.',
        message_other: '{{count, number}} points are held for this claim. You’ll be notified when it’s paid.'
    },
    failures: {
        unconfirmed: {
            title: 'Not confirmed yet',
            message:
                'No answer came back, so your claim for {{points}} may or may not have arrived. Retry to find out. Your points can’t be taken twice.'
        },
        offline: {
            title: 'You’re offline',
            message:
                'Your claim for {{points}} wasn’t sent, and no points were taken. Retry when you have a connection.'
        },
        refused: { title: 'Claim not accepted', message: '{{cause}} No points were taken.' }
    },
    minimumRaised: 'Your distributor has raised the minimum.',
    myClaims: 'My claims',
    checkClaims: 'Check my claims',
    backToAmount: 'Back to Redeem'
} as const;
