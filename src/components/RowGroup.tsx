import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { GroupedRow } from './GroupedRow';

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View>
            {rows.map((row, index) => (
                <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
                    {row}
                </GroupedRow>
            ))}
        </View>
    );
}
