import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps extends PropsWithChildren {
    title: string;
    headerActions?: ReactNode;
    /** Filters and search fields that stay under the header while the content scrolls. */
    toolbar?: ReactNode;
    footer?: ReactNode;
    isFooterAboveKeyboard?: boolean;
    /** When the screen's main query was loaded, for the offline banner. */
    dataUpdatedAt?: number;
}

/** A screen with a title. Its child is a `ScrollContent` or a `PagedList`. */
export function Screen({
    title,
    headerActions,
    toolbar,
    footer,
    isFooterAboveKeyboard,
    dataUpdatedAt,
    children
}: ScreenProps) {
    return (
        <ScreenFrame
            dataUpdatedAt={dataUpdatedAt}
            footer={footer ? <ScreenFooter isAboveKeyboard={isFooterAboveKeyboard}>{footer}</ScreenFooter> : null}
        >
            <ScreenHeader title={title} actions={headerActions} />
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
            {children}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    toolbar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }
});
