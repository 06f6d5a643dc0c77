import { useNavigationState, useRoute } from '@react-navigation/native';

import { useSearch, type Search } from './useSearch';

/**
 * A search that closes when another tab is selected, so that a count on Home never opens a filtered list.
 * It stays open under a detail screen.
 */
export function useTabSearch(): Search {
    const search = useSearch();
    const { key } = useRoute();
    const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);

    if (search.isOpen && !isTabSelected) {
        search.closeSearch();
    }
    return search;
}
