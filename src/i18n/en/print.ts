export const print = {
    title: 'Print labels',
    paperWidth: '{{widthMm}} mm',
    previewDescription: 'Preview of label {{labelIndex}}, code {{shortCode}}',
    emptyTitle: 'Nothing to print',
    emptyMessage: 'Every code in this batch is already claimed or voided.',
    printer: {
        none: 'No printer yet',
        noneHint: 'Switch on your Bluetooth printer',
        connected: 'Connected',
        connecting: 'Connecting…',
        notConnected: 'Not connected',
        choose: 'Choose a printer',
        searching: 'Looking for printers…',
        searchAgain: 'Search again',
        printers: 'Printers',
        otherDevices: 'Other devices nearby',
        noneFoundTitle: 'No printer found',
        noneFoundMessage:
            'Switch the printer on, keep it close, and disconnect it from other phones. It must support Bluetooth Low Energy (BLE): printers with only Classic Bluetooth never appear here.'
    },
    status: {
        starting: 'Starting',
        printing: 'Printing',
        stopping: 'Stopping',
        paused: 'Paused',
        stopped: 'Stopped',
        finished: 'Complete'
    },
    progress: {
        printed: '{{completedCount, number}} of {{totalCount, number}} printed',
        reprinted: '{{completedCount, number}} of {{totalCount, number}} reprinted',
        currentLabel: 'Label {{labelIndex}}',
        underOneMinute: 'Under a minute left',
        minutesLeft: 'About {{minutes}} min left',
        hoursLeft: 'About {{hours}} h {{minutes}} min left',
        skipsCodes: 'Claimed and voided codes are skipped.',
        saved: 'Your progress is saved.',
        interrupted: 'Printing was interrupted',
        offlineTitle: 'Couldn’t load the next labels',
        offlineMessage: 'Check your internet connection. Your progress is saved on this phone.',
        discardLabel: 'If any of label {{labelIndex}} comes out, throw it away. It will print again.',
        watchPaper: 'This printer can’t report an empty roll. Pause before the paper runs out.',
        checkLastLabel:
            'This printer can’t confirm what it printed. If your last good label isn’t #{{labelIndex}}, tap “Choose another label”.',
        checkLastReprint:
            'This printer can’t confirm what it printed. Check that the reprinted labels reach #{{labelIndex}}.'
    },
    actions: {
        start_one: 'Print {{count, number}} label',
        start_other: 'Print {{count, number}} labels',
        resume: 'Resume from label {{labelIndex}}',
        pause: 'Pause',
        cancelPrinting: 'Cancel printing',
        cancelReprint: 'Cancel reprint',
        openBluetoothSettings: 'Open Bluetooth settings',
        openLocationSettings: 'Open Location settings'
    },
    problems: {
        bluetooth_off: { title: 'Bluetooth is off', message: 'Switch it on to reach your printer, then try again.' },
        bluetooth_unsupported: {
            title: 'This phone can’t print',
            message: 'Printing needs a phone with Bluetooth Low Energy. Sign in on another phone to print.'
        },
        permission_denied: {
            title: 'Allow Bluetooth access',
            message:
                'Pinion needs it only to reach your printer. In Settings it is called Bluetooth or Nearby devices, or Location on older phones.'
        },
        location_off: {
            title: 'Location is off',
            message: 'This phone finds printers only while Location is on. Pinion never reads your location.'
        },
        scan_failed: { title: 'The search didn’t start', message: 'Switch Bluetooth off and on, then search again.' },
        unsupported_printer: {
            title: 'Pinion can’t print to this device',
            message: 'Choose a thermal receipt printer that supports ESC/POS. Its box or manual will say so.'
        },
        connection_failed: {
            title: 'Couldn’t connect to the printer',
            message: 'Check that it is on, close by, and not connected to another phone.'
        },
        disconnected: { title: 'The printer disconnected', message: 'Switch it on and keep it close.' },
        no_response: {
            title: 'The printer isn’t responding',
            message: 'Check the paper and the lid, then switch it off and on.'
        },
        paper_out: { title: 'The printer is out of paper', message: 'Load a new roll and close the lid.' }
    },
    leave: {
        title: 'Stop printing and leave?',
        message: 'The current label will finish first. You can resume from the next one at any time.',
        confirm: 'Stop and leave',
        cancel: 'Keep printing'
    },
    correction: {
        title: 'Choose another label',
        message: 'Find the last label that printed properly. Its number is beside the code, after the #.',
        field: 'Last good label',
        hint: 'Enter 0 if none printed.',
        repeats_one: 'Label {{firstLabelIndex}} will print again. Throw away any earlier copy.',
        repeats_other:
            'Labels {{firstLabelIndex}} to {{lastLabelIndex}} will print again. Throw away any earlier copies.',
        skips_one: 'Label {{firstLabelIndex}} will count as printed and won’t print.',
        skips_other: 'Labels {{firstLabelIndex}} to {{lastLabelIndex}} will count as printed and won’t print.'
    },
    reprint: {
        title: 'Reprint labels',
        hint: 'Replace damaged labels',
        firstLabel: 'From label',
        lastLabel: 'To label',
        reversedRange: 'This can’t be lower than the first label.',
        warningTitle: 'Destroy the old copies',
        warningMessage:
            'Each code earns points once. If two parts carry the same label, the second mechanic gets a fraud alert instead of points.',
        submit: 'Reprint'
    },
    testLabel: {
        title: 'Print a test label',
        hint: 'Uses no real code',
        message: 'Check the paper width and print quality. This label earns no points.',
        print: 'Print test label',
        sent: 'Test label sent to the printer'
    },
    fastMode: {
        title: 'Fast mode',
        hint: 'Up to 3 times faster',
        on: 'On',
        off: 'Off',
        message: 'Some printers get fast labels wrong, so check a test label on this one first.',
        questionTitle: 'Does your label match the picture?',
        questionMessage: 'The QR code must be centred, square and about 3 cm wide.',
        approve: 'Yes, turn on fast mode',
        reject: 'No, keep it off',
        turnOffTitle: 'Turn off fast mode?',
        turnOffMessage: 'Standard mode is slower, and suits more printers.',
        turnOff: 'Turn off'
    }
} as const;
