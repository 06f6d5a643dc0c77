import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { UserStatus } from '../../services/schema.gen';
import type { IconName } from '../Icon';
import { MenuRow } from '../MenuRow';
import { RowGroup } from '../RowGroup';
import type { MechanicAction } from './sheets/MechanicActionSheet';

type MenuAction = Exclude<MechanicAction, 'reject'>;

const appearances: Record<MenuAction, { icon: IconName; tone: Tone }> = {
    adjustPoints: { icon: 'swap-vertical-outline', tone: 'primary' },
    resetPin: { icon: 'key-outline', tone: 'primary' },
    correctMobile: { icon: 'phone-portrait-outline', tone: 'primary' },
    suspend: { icon: 'ban-outline', tone: 'danger' },
    reactivate: { icon: 'checkmark-circle-outline', tone: 'success' }
};

const actionsByStatus: Record<UserStatus, MenuAction[]> = {
    pending: ['resetPin', 'correctMobile'],
    rejected: ['resetPin', 'correctMobile'],
    active: ['adjustPoints', 'resetPin', 'correctMobile', 'suspend'],
    suspended: ['reactivate', 'adjustPoints', 'resetPin', 'correctMobile'],
    deleted: []
};

export function MechanicMenu({ status, onSelect }: { status: UserStatus; onSelect: (action: MechanicAction) => void }) {
    const { t } = useTranslation();
    return (
        <RowGroup>
            {actionsByStatus[status].map((action) => (
                <MenuRow
                    key={action}
                    title={t(`mechanics.${action}.action`)}
                    onPress={() => onSelect(action)}
                    {...appearances[action]}
                />
            ))}
        </RowGroup>
    );
}
