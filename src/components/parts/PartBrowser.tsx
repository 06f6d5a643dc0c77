import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartsQuery } from '../../hooks/parts/useParts';
import type { Search } from '../../hooks/useSearch';
import type { Part } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { EmptyState } from '../EmptyState';
import { MenuRow } from '../MenuRow';
import { PagedList } from '../PagedList';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';

interface PartBrowserProps {
    title: string;
    search: Search;
    emptyMessage: string;
    footer: ReactNode;
    onSelect: (part: Part) => void;
}

/** A screen that lists and searches all parts. */
export function PartBrowser({ title, search, emptyMessage, footer, onSelect }: PartBrowserProps) {
    const { t } = useTranslation();
    const query = usePartsQuery(search.searchQuery);
    const hasNoParts = search.searchQuery === '' && query.data?.length === 0;

    return (
        <Screen
            title={title}
            toolbar={!hasNoParts && <SearchField placeholder={t('parts.search')} {...search.fieldProps} />}
            footer={footer}
            isFooterAboveKeyboard
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <PagedList
                query={query}
                searchQuery={search.searchQuery}
                renderItem={(part) => (
                    <MenuRow
                        icon="cube-outline"
                        title={part.name}
                        subtitle={joinDetails(part.sku, part.barcode)}
                        onPress={() => onSelect(part)}
                    />
                )}
                emptyState={<EmptyState icon="cube-outline" title={t('parts.emptyTitle')} message={emptyMessage} />}
            />
        </Screen>
    );
}
