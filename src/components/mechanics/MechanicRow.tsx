import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { MechanicSummary } from '../../services/schema.gen';
import { formatMechanicName } from '../../utils/mechanicName';
import { Avatar } from '../Avatar';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';

interface MechanicRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'> {
    mechanic: MechanicSummary;
}

/** A mechanic's avatar and name. Unless `onPress` is given, it opens the mechanic's detail. */
export function MechanicRow({ mechanic: { id, name, status }, ...rowProps }: MechanicRowProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <ListRow
            leading={
                status === 'deleted' ? <IconCircle icon="person-outline" tone="neutral" /> : <Avatar name={name} />
            }
            title={formatMechanicName(name, t)}
            onPress={() => navigation.navigate('MechanicDetail', { mechanicId: id })}
            {...rowProps}
        />
    );
}
