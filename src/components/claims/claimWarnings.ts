import type { TFunction } from 'i18next';

import type { Tone } from '../../constants/theme';
import type { AdminClaim } from '../../services/schema.gen';
import type { IconName } from '../Icon';

interface ClaimWarning {
    tone: Tone;
    icon: IconName;
    /** For a pill on the claim's card. */
    label: string;
    /** For the payment sheet. */
    explanation: string;
}

/** The reasons to check with the mechanic before paying, the most serious first. */
export function listClaimWarnings(claim: AdminClaim, t: TFunction): ClaimWarning[] {
    const { mechanic, openAlertCount, hasRecentPinChange, hasRecentUpiChange } = claim;
    const warnings: (ClaimWarning | false)[] = [
        mechanic.status === 'suspended' && {
            tone: 'danger',
            icon: 'ban',
            label: t('mechanics.status.suspended'),
            explanation: t('claims.warnings.suspended')
        },
        openAlertCount > 0 && {
            tone: 'danger',
            icon: 'warning',
            label: t('mechanics.alertCount', { count: openAlertCount }),
            explanation: t('claims.warnings.openAlerts', { count: openAlertCount })
        },
        hasRecentUpiChange && {
            tone: 'warning',
            icon: 'swap-horizontal',
            label: t('claims.warnings.upiChangeLabel'),
            explanation: t('claims.warnings.upiChange')
        },
        hasRecentPinChange && {
            tone: 'warning',
            icon: 'key',
            label: t('claims.warnings.pinChangeLabel'),
            explanation: t('claims.warnings.pinChange')
        }
    ];
    return warnings.filter((warning) => warning !== false);
}
