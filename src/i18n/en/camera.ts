export const camera = {
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    checking: 'Checking the code…',
    typeCode: 'Type the code instead',
    denied: {
        title: 'Allow the camera',
        message: 'Pinion uses the camera only to read the codes on parts. Turn it on in Settings, under Permissions.'
    },
    failed: {
        title: 'The camera didn’t start',
        message: 'Close any other app that is using the camera, then try again.'
    },
    shortCode: {
        title: 'Type the code',
        message: 'It’s printed on the label, under the QR code.',
        label: 'Short code',
        invalid: 'The code has 8 English letters and digits.'
    }
} as const;
