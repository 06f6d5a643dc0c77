import { useTranslation } from 'react-i18next';

import type { Search } from '../hooks/useSearch';
import { IconButton } from './IconButton';

/** The header button of a list whose `SearchField` is shown only while `search.isOpen`. */
export function SearchToggle({ search }: { search: Search }) {
    const { t } = useTranslation();
    return (
        <IconButton
            icon="search-outline"
            label={t(search.isOpen ? 'common.closeSearch' : 'common.search')}
            variant={search.isOpen ? 'tinted' : 'plain'}
            onPress={search.toggleSearch}
        />
    );
}
