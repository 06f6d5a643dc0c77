import type { Tone } from '../constants/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

interface MenuRowProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    subtitle?: string;
    onPress: () => void;
}

/** A row of a `RowGroup` that opens a screen or a sheet. */
export function MenuRow({ icon, tone, ...rowProps }: MenuRowProps) {
    return <ListRow leading={<IconCircle icon={icon} tone={tone} size={40} />} hasChevron {...rowProps} />;
}
