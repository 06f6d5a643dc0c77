import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { ClaimStatus } from '../../services/schema.gen';
import type { IconName } from '../Icon';
import { StatusPill } from '../StatusPill';

const appearances: Record<ClaimStatus, { tone: Tone; icon: IconName }> = {
    open: { tone: 'warning', icon: 'time' },
    paid: { tone: 'success', icon: 'checkmark-circle' },
    rejected: { tone: 'danger', icon: 'close-circle' }
};

export function ClaimStatusPill({ status }: { status: ClaimStatus }) {
    const { t } = useTranslation();
    return <StatusPill label={t(`history.claimStatus.${status}`)} {...appearances[status]} />;
}
