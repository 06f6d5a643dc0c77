import { useCallback, useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

export type Search = ReturnType<typeof useSearch>;

/** `fieldProps` drive a `SearchField`; `searchQuery` is its trimmed text once typing pauses. */
export function useSearch() {
    const [isOpen, setIsOpen] = useState(false);
    const [text, setText] = useState('');
    const [searchQuery, setSearchQuery] = useState('');

    useEffect(() => {
        if (text.trim() === searchQuery) {
            return;
        }
        const timer = setTimeout(() => setSearchQuery(text.trim()), DEBOUNCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [text, searchQuery]);

    const closeSearch = useCallback(() => {
        setIsOpen(false);
        setText('');
        setSearchQuery('');
    }, []);
    const toggleSearch = isOpen ? closeSearch : () => setIsOpen(true);

    return { searchQuery, isOpen, toggleSearch, closeSearch, fieldProps: { value: text, onChangeText: setText } };
}
