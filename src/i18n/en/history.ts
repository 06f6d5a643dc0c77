export const history = {
    types: { scans: 'Scans', claims: 'Claims' },
    empty: {
        scans: { title: 'No scans yet', message: 'Scan the label on each part you fit, and its points show up here.' },
        claims: { title: 'No claims yet', message: 'When you redeem points, you can follow the payment here.' }
    },
    referralBonus: 'Referral bonus',
    pointsAdded: 'Points added',
    pointsDeducted: 'Points deducted',
    adjustedByDistributor: 'Adjusted by the distributor',
    claim: 'Claim',
    claimForAmount: 'Claim for {{amount}}',
    claimStatus: { open: 'Open', paid: 'Paid', rejected: 'Rejected' },
    awaitingUpiPayment: 'To be paid to {{upiId}}',
    awaitingCollection: 'To be collected from the distributor',
    paidOn: 'Paid on {{date}}',
    paidToUpiOn: 'Paid on {{date}} to {{upiId}}',
    returnedOn: 'Points returned on {{date}}'
} as const;
