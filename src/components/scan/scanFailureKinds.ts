import type { Tone } from '../../constants/theme';
import type { ScanFailure } from '../../hooks/scan/useScanFlow';
import { ApiError } from '../../services/apiError';
import type { IconName } from '../Icon';

export const scanFailureKinds = {
    already_claimed: { icon: 'alert-circle', tone: 'danger', remedy: 'call' },
    already_yours: { icon: 'checkmark-done', tone: 'primary', remedy: 'none' },
    unknown: { icon: 'help-circle', tone: 'danger', remedy: 'call' },
    foreign: { icon: 'qr-code-outline', tone: 'warning', remedy: 'none' },
    voided: { icon: 'ban', tone: 'danger', remedy: 'call' },
    short_code_blocked: { icon: 'lock-closed', tone: 'warning', remedy: 'none' },
    offline: { icon: 'cloud-offline', tone: 'warning', remedy: 'retry' },
    unconfirmed: { icon: 'hourglass', tone: 'warning', remedy: 'retry' },
    other: { icon: 'alert-circle', tone: 'danger', remedy: 'retry' }
} as const satisfies Record<string, { icon: IconName; tone: Tone; remedy: 'retry' | 'call' | 'none' }>;

export function classifyScanFailure({ request, error }: ScanFailure): keyof typeof scanFailureKinds {
    // An error of another type comes from an unreadable 2xx response, which proves nothing either way.
    if (!(error instanceof ApiError) || error.isResultUnknown) {
        return 'unconfirmed';
    }
    switch (error.code) {
        case 'unknown':
            return request.payload === undefined ? 'unknown' : 'foreign';
        case 'already_claimed':
        case 'already_yours':
        case 'voided':
        case 'short_code_blocked':
        case 'offline':
            return error.code;
        default:
            return 'other';
    }
}
