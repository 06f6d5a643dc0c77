import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { useBottomInset } from '../contexts/BottomInsetContext';
import { useRefreshControl } from '../hooks/useRefreshControl';

interface ScrollContentProps extends PropsWithChildren {
    onRefresh?: () => Promise<unknown>;
}

export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
    const bottomInset = useBottomInset();
    const refreshControl = useRefreshControl(onRefresh);
    return (
        <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter }
});
