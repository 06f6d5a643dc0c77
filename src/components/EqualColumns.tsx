import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../constants/theme';

const MIN_COLUMN_WIDTH = 120;

/** Gives its children equal widths, and stacks them when the system font scale leaves too little room. */
export function EqualColumns({ children }: PropsWithChildren) {
    const { fontScale } = useWindowDimensions();
    const cellStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
});
