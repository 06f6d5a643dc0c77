export const scan = {
    title: 'Scan a part',
    hint: 'Point at the QR code on the label',
    submitCode: 'Get points',
    guessingLimit: 'Ten wrong codes block typing for up to a day.',
    earnedPoints_one: '+{{count, number}} point',
    earnedPoints_other: '+{{count, number}} points',
    announcement_one: 'You earned {{count, number}} point for {{partName}}. New balance: {{balance, number}}.',
    announcement_other: 'You earned {{count, number}} points for {{partName}}. New balance: {{balance, number}}.',
    genuinePart: 'Genuine part',
    newBalance: 'New balance',
    countdown: 'Back to Home in {{remainingSeconds}} sec',
    scanAnother: 'Scan another',
    failures: {
        already_claimed: {
            title: 'Already claimed',
            message: 'Someone else scanned this label on {{date}}. If the box was sealed, tell your distributor.'
        },
        already_yours: {
            title: 'Already yours',
            message: 'You got the points for this label on {{date}} at {{time}}. Each label counts once.'
        },
        unknown: {
            title: 'Unknown code',
            message: 'Your distributor didn’t issue this label, so it has no points. Ask them to check the part.'
        },
        foreign: {
            title: 'Unknown code',
            message:
                'This QR code isn’t a Pinion label. Move closer to your distributor’s sticker, and cover any other code.'
        },
        voided: {
            title: 'Code voided',
            message: 'Your distributor cancelled this label, so it has no points. Ask them about this part.'
        },
        short_code_blocked: { title: 'Typing is blocked for now', message: '{{cause}}' },
        offline: {
            title: 'You’re offline',
            message: 'This scan wasn’t sent or saved. Keep the label, and retry when you have a connection.'
        },
        unconfirmed: {
            title: 'Not confirmed yet',
            message:
                'No answer came back, so this scan may or may not have counted. Retry to find out. It can’t count twice.'
        },
        other: { title: 'Scan not counted', message: '{{cause}} Keep the label.' }
    }
} as const;
