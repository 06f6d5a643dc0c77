export const verify = {
    title: 'Verify a part',
    hint: 'Point at the QR label or the barcode',
    submit: 'Verify',
    another: 'Verify another',
    failed: 'Couldn’t verify this',
    laterAttempts: 'Later attempts',
    none: 'None',
    attemptCount_one: 'Tried once',
    attemptCount_other: 'Tried {{count, number}} times',
    genuine: { title: 'Genuine' },
    contested: {
        title: 'Possible copy',
        message: 'The code is genuine, but someone else tried to claim it later.'
    },
    voided: {
        title: 'Voided label',
        message: 'You issued this code and then voided it. Ask where the part came from.'
    },
    notRecognised: {
        title: 'Not recognised',
        qr: {
            subtitle: 'This isn’t one of your codes.',
            message: 'The part could be fake, or this could be the maker’s own QR code. Look for your label on the box.'
        },
        shortCode: {
            subtitle: 'You typed {{shortCode}}',
            message: 'Compare it with the label. If every character matches, the label isn’t yours.'
        }
    },
    knownPart: {
        title: 'Known part: {{name}}',
        message: 'A barcode can be copied, so it doesn’t prove that the part is genuine. Scan your QR label for that.',
        open: 'Open part'
    },
    unknownBarcode: {
        title: 'Unknown barcode',
        message: 'None of your parts has this barcode.',
        add: 'Add as a new part'
    }
} as const;
