import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { UserStatus } from '../../services/schema.gen';
import type { IconName } from '../Icon';
import { StatusPill } from '../StatusPill';

const appearances: Record<UserStatus, { tone: Tone; icon: IconName }> = {
    pending: { tone: 'warning', icon: 'time' },
    active: { tone: 'success', icon: 'checkmark-circle' },
    rejected: { tone: 'neutral', icon: 'close-circle' },
    suspended: { tone: 'danger', icon: 'ban' },
    deleted: { tone: 'neutral', icon: 'trash' }
};

export function MechanicStatusPill({ status }: { status: UserStatus }) {
    const { t } = useTranslation();
    return <StatusPill label={t(`mechanics.status.${status}`)} {...appearances[status]} />;
}
