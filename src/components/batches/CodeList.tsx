import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useCodesQuery } from '../../hooks/batches/useBatches';
import { useSearch } from '../../hooks/useSearch';
import type { Code, CodeStatus } from '../../services/schema.gen';
import { Notice } from '../Notice';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';
import { CodeRow } from './CodeRow';

type StatusFilter = CodeStatus | 'all';

const statusFilters: StatusFilter[] = ['all', 'claimed', 'unclaimed', 'voided'];

interface CodeListProps {
    batchId: string;
    /** Scrolls with the codes. It is hidden during a search, so that the keyboard does not cover the results. */
    overview: ReactNode;
    onSelect: (code: Code) => void;
    onRefresh: () => Promise<unknown>;
}

export function CodeList({ batchId, overview, onSelect, onRefresh }: CodeListProps) {
    const { t } = useTranslation();
    const { searchQuery, fieldProps } = useSearch();
    const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
    const query = useCodesQuery(batchId, statusFilter === 'all' ? undefined : statusFilter, searchQuery);
    const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
    const isSearching = isKeyboardVisible || fieldProps.value !== '';

    const header = (
        <>
            {!isSearching && overview}
            {!isSearching && <SectionHeader title={t('batches.codes')} />}
            <SearchField placeholder={t('batches.searchCodes')} {...fieldProps} />
            <SegmentedControl
                options={statusFilters.map((value) => ({ value, label: t(`batches.codeStatus.${value}`) }))}
                selectedValue={statusFilter}
                onSelect={setStatusFilter}
            />
        </>
    );

    return (
        <PagedList
            query={query}
            header={header}
            scrollResetKey={String(isSearching)}
            searchQuery={searchQuery}
            renderItem={(code) => <CodeRow code={code} onPress={() => onSelect(code)} />}
            emptyState={<Notice tone="neutral" message={t('batches.noCodesWithStatus')} />}
            onRefresh={onRefresh}
        />
    );
}
