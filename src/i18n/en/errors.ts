import type { ApiErrorCode } from '../../services/apiError';
import type { FieldErrorCode } from '../../services/schema.gen';

export const errors = {
    unexpected: 'Something went wrong. Please try again.',
    resultUnknown: 'The server didn’t confirm this. Check your connection and try again.',
    offline: 'You’re offline, so nothing was sent. Connect to the internet and try again.',
    timeout: 'The server is taking too long. Check your connection and try again.',
    unreachable: 'Can’t reach the server. Check your connection and try again.',
    validation_failed: 'Some details aren’t right. Check them and try again.',
    unauthorized: 'Please sign in again.',
    forbidden: 'Your account isn’t allowed to do this.',
    not_found: 'This no longer exists.',
    method_not_allowed: 'This version of the app is out of date. Please update it.',
    state_conflict: 'This changed while you were looking at it, so nothing was done. You now see the latest.',
    idempotency_conflict:
        'Your earlier try did go through, with the values you had then. Check it before sending another.',
    payload_too_large: 'This file is too large. Split it into smaller files.',
    rate_limited: 'Too many tries. Try again after {{time}}.',
    unavailable: 'The server is unavailable right now. Try again in a minute.',
    internal_error: 'The server ran into a problem. Try again in a minute.',
    invalid_credentials: 'Wrong mobile number or PIN. Five wrong tries lock sign-in for 15 minutes.',
    account_pending: 'Your registration is awaiting approval.',
    account_rejected: 'Your registration wasn’t approved.',
    sign_in_locked: 'Too many wrong PINs. Try again after {{time}}.',
    mobile_taken: 'This mobile number already has an account.',
    open_claims: 'Your open claims must be paid or rejected first.',
    time_zone_locked: 'The time zone can’t change once points have been earned.',
    suspended: 'Your account is suspended. Talk to your distributor.',
    unknown: 'This code isn’t recognised.',
    already_yours: 'This code is already yours.',
    already_claimed: 'Someone else already claimed this code.',
    voided: 'This code was voided.',
    short_code_blocked: 'Too many wrong codes were typed. Use the camera, or type again after {{time}}.',
    insufficient_balance: 'The wallet doesn’t have that many points.',
    sku_taken: 'Another part already has this SKU.',
    barcode_taken: 'Another part already has this barcode.',
    import_unreadable: 'This file can’t be read. Save it as .xlsx or “CSV UTF-8”, without a password.',
    import_no_header: 'No row has the column headings “Name” and “SKU”. Add them above your parts.',
    import_multiple_sheets:
        'Parts are on more than one sheet. Put them on one sheet, or hide the others and import one at a time.',
    import_no_rows: 'There are no parts under the headings in this file.',
    import_too_many_rows: 'This file has more than 50,000 rows. Split it into smaller files.',
    import_invalid_rows: 'Some rows need fixing. Nothing was imported.',
    export_too_large: 'These dates have more rows than one Excel sheet holds. Pick a shorter range.',
    export_link_invalid: 'This download link has expired. Export again.'
} as const satisfies Record<ApiErrorCode | 'unexpected' | 'resultUnknown', string>;

export const fieldErrors = {
    required: 'Please fill this in.',
    invalid: 'This doesn’t look right. Please check it.',
    unknown_field: 'This can’t be changed.',
    too_short: 'This is too short.',
    too_long: 'This is too long.',
    too_small: 'This number is too small.',
    too_large: 'This number is too large.',
    not_found: 'This no longer exists. Choose another.',
    wrong_pin: 'Wrong PIN.',
    unknown_referral_code: 'No active mechanic has this code. Check it, or leave it empty.',
    same_as_admin_mobile: 'Use a different number. Anyone who knows your sign-in number can lock you out.',
    below_minimum: 'This is below the minimum.',
    reversed_range: 'The end date is before the start date.',
    range_too_long: 'Pick at most 366 days.'
} as const satisfies Record<FieldErrorCode, string>;

export const validation = {
    maxLength: 'Use at most {{maxLength, number}} characters.',
    wholeNumber: 'Enter a whole number from {{min, number}} to {{max, number}}.',
    mobile: 'Enter a 10-digit mobile number.',
    pin: 'Enter all 6 digits.',
    pinMismatch: 'The two PINs don’t match.'
} as const;
