export const parts = {
    title: 'Parts',
    choose: 'Choose a part',
    search: 'Name, SKU or barcode',
    emptyTitle: 'No parts yet',
    emptyMessage: 'Add the parts that you sell one by one, or import them all from an Excel or CSV file.',
    pickerEmptyMessage: 'Add your first part, then carry on with the batch.',
    new: 'New part',
    edit: 'Edit part',
    name: 'Part name',
    nameHint: 'Printed on the label and shown to mechanics.',
    sku: 'SKU',
    skuHint: 'Your own part number, such as BP-2041.',
    barcode: 'Barcode',
    barcodeHint: 'The maker’s barcode on the box, for Verify.',
    scanBarcode: 'Scan the barcode',
    scanBarcodeHint: 'Point at the barcode on the box',
    save: 'Save part',
    saved: 'Part saved',
    import: {
        action: 'Import',
        title: 'Import parts',
        intro: 'Add or update all your parts from one file. You’ll see a preview first.',
        help: {
            title: 'What the file should look like',
            firstSampleName: 'Brake pad set',
            secondSampleName: 'Oil filter',
            headings: 'It needs the headings Name and SKU, in any order. Barcode is optional.',
            matching: 'A SKU that you already have updates that part. Nothing is deleted.',
            barcode: 'In Excel, format the SKU and Barcode columns as Text to keep every digit.',
            limits: 'Excel (.xlsx) or CSV, up to 50,000 rows and {{maxSize}}.'
        },
        choose: 'Choose a file',
        chooseAnother: 'Choose another file',
        checking: 'Checking the file',
        notChecked: 'The file couldn’t be checked',
        nothingImported: 'Nothing was imported',
        tooLarge:
            'This file is larger than {{maxSize}}. Remove other sheets and pictures, or split it into smaller files.',
        preview: 'Preview',
        rowAction: { create: 'New', update: 'Changed', unchanged: 'Same' },
        andMore: 'and {{omittedCount, number}} more',
        upToDate: 'Your parts already match this file, so there is nothing to import.',
        confirm_one: 'Import {{count, number}} part',
        confirm_other: 'Import {{count, number}} parts',
        done_one: '{{count, number}} part imported',
        done_other: '{{count, number}} parts imported',
        fixRows_one: 'Fix {{count, number}} problem in the file, save it, and choose it again.',
        fixRows_other: 'Fix {{count, number}} problems in the file, save it, and choose it again.',
        row: 'Row {{rowNumber}}',
        column: { name: 'Name', sku: 'SKU', barcode: 'Barcode' },
        rowError: {
            required: {
                cause: 'A cell is empty',
                fix: 'Every part needs a name and a SKU. Fill it in or delete the row.'
            },
            too_long: {
                cause: 'The text is too long',
                fix: 'A name can have {{partName}} characters, and a SKU or barcode {{sku}}.'
            },
            scientific_notation: {
                cause: 'Excel rounded a long number',
                fix: 'Its last digits are lost. Format the column as Text, then type the number again.'
            },
            garbled_text: {
                cause: 'Letters were lost in saving',
                fix: 'Save your original file again as .xlsx or “CSV UTF-8”.'
            },
            formula_error: { cause: 'A formula shows an error', fix: 'Fix the formula or type the value instead.' },
            extra_cells: {
                cause: 'More cells than headings',
                fix: 'Put a name that has a comma inside double quotes, or save as .xlsx.'
            },
            unbalanced_quote: {
                cause: 'A double quote isn’t closed',
                fix: 'Close or remove the quote, or save as .xlsx.'
            },
            duplicate: {
                cause: 'Repeats an earlier row',
                fix: 'Each SKU and barcode may appear once. Correct or delete the repeat.'
            },
            taken: {
                cause: 'Another part has this barcode',
                fix: 'Correct it here, or search for it in Parts and remove it there.'
            }
        }
    }
} as const;
