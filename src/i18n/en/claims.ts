export const claims = {
    empty: {
        open: { title: 'Nothing to pay', message: 'When a mechanic redeems points, the claim waits here for you.' },
        paid: { title: 'No paid claims yet', message: 'Claims you mark paid are kept here, with your note.' },
        rejected: { title: 'No rejected claims', message: 'Claims you reject are kept here, with your reason.' }
    },
    upiId: 'UPI ID',
    copyUpiId: 'Copy UPI ID {{upiId}}',
    alreadySettled: 'This claim is already settled, so don’t pay it now. You’ll find it under Paid or Rejected.',
    collection: 'Collects in person',
    qr: { show: 'Show QR', hide: 'Hide QR', label: 'UPI payment QR', hint: 'Scan with a UPI app on another phone.' },
    warnings: {
        title: 'Check before you pay',
        suspended: 'This mechanic is suspended.',
        openAlerts_one: '{{count, number}} fraud alert is open.',
        openAlerts_other: '{{count, number}} fraud alerts are open.',
        upiChangeLabel: 'UPI ID changed',
        upiChange: 'The UPI ID changed in the last week.',
        pinChangeLabel: 'PIN changed',
        pinChange: 'The PIN changed in the last week.'
    },
    pay: {
        action: 'Mark paid',
        title: 'Pay {{amount}} to {{name}}',
        checking: 'Checking that this claim is still open…',
        uncheckedTitle: 'Don’t pay yet',
        unchecked: 'The server hasn’t confirmed that this claim is still open. Check your connection.',
        upiMessage: 'Pay by UPI first, then mark it paid here.',
        collectionMessage: 'Pay in person first, then mark it paid here.',
        note: 'Note',
        upiPlaceholder: 'e.g. UPI reference number',
        collectionPlaceholder: 'e.g. Cash at the counter',
        success: 'Marked paid to {{name}}'
    },
    reject: {
        action: 'Reject',
        title: 'Reject claim for {{points}}?',
        message: 'The points go back to {{name}}’s wallet.',
        placeholder: 'e.g. The UPI ID doesn’t work',
        submit: 'Reject claim',
        success: '{{points}} returned to {{name}}'
    }
} as const;
