import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '../constants/theme';
import { useBottomInset } from '../contexts/BottomInsetContext';
import { useTheme } from '../contexts/ThemeContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { GroupedRow } from './GroupedRow';
import { ListSkeleton, type ListLayout } from './ListSkeleton';
import { QueryView } from './QueryView';
import { Text } from './Text';

interface PagedListProps<Item> {
    query: UseInfiniteQueryResult<Item[]>;
    renderItem: (item: Item) => ReactElement;
    /** `rows` joins the items into one card; with `cards`, each item renders its own. */
    layout?: ListLayout;
    /** Adjacent rows with the same title form one card under that title. */
    getSectionTitle?: (item: Item) => string;
    /** Scrolls with the items. */
    header?: ReactNode;
    emptyState: ReactElement;
    /** When not empty, a list without items shows "No results" instead of `emptyState`. */
    searchQuery?: string;
    /** The list scrolls to its top when this changes, such as with the selected filter. */
    scrollResetKey?: string;
    /** Runs on pull to refresh, together with the refetch of `query`. */
    onRefresh?: () => Promise<unknown>;
}

export function PagedList<Item extends { id: string }>({
    query,
    renderItem,
    layout = 'rows',
    getSectionTitle,
    header,
    emptyState,
    searchQuery,
    scrollResetKey,
    onRefresh
}: PagedListProps<Item>) {
    const listRef = useRef<FlatList<Item>>(null);
    const keyboardHeight = useKeyboardState(({ height }) => height);
    const bottomInset = Math.max(useBottomInset(), keyboardHeight);
    const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
    const items = query.data ?? [];

    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

    function renderListItem({ item, index }: ListRenderItemInfo<Item>) {
        if (layout === 'cards') {
            return <View style={index > 0 && styles.laterCard}>{renderItem(item)}</View>;
        }
        const sectionTitle = getSectionTitle?.(item);
        const isInSection = (other?: Item) => other !== undefined && getSectionTitle?.(other) === sectionTitle;
        const isFirst = !isInSection(items[index - 1]);
        return (
            <>
                {isFirst && sectionTitle !== undefined && (
                    <Text
                        variant="label"
                        color="textMuted"
                        role="heading"
                        style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}
                    >
                        {sectionTitle}
                    </Text>
                )}
                <GroupedRow isFirst={isFirst} isLast={!isInSection(items[index + 1])}>
                    {renderItem(item)}
                </GroupedRow>
            </>
        );
    }

    function loadNextPage() {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
            void query.fetchNextPage();
        }
    }

    return (
        <FlatList
            ref={listRef}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={renderListItem}
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            ListEmptyComponent={
                <QueryView query={query} skeleton={<ListSkeleton layout={layout} />}>
                    {() => (searchQuery ? <NoSearchResults searchQuery={searchQuery} /> : emptyState)}
                </QueryView>
            }
            ListFooterComponent={<NextPageStatus query={query} />}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            windowSize={7}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
        />
    );
}

function NoSearchResults({ searchQuery }: { searchQuery: string }) {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="search-outline"
            title={t('common.noResultsTitle')}
            message={t('common.noResultsMessage', { searchQuery })}
        />
    );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
    const { t } = useTranslation();
    const { colors } = useTheme();

    if (query.isFetchingNextPage) {
        return <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} style={styles.footer} />;
    }
    if (!query.isFetchNextPageError) {
        return null;
    }
    return (
        <View style={styles.footer}>
            <Text variant="detail" color="textMuted" align="center">
                {t('common.nextPageFailed')}
            </Text>
            <Button
                label={t('common.retry')}
                variant="secondary"
                isCompact
                onPress={() => void query.fetchNextPage()}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    laterCard: { paddingTop: spacing.md },
    sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
    laterSectionTitle: { paddingTop: spacing.lg },
    footer: { gap: spacing.sm, paddingTop: spacing.lg }
});
