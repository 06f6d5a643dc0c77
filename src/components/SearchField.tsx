import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const MAX_SEARCH_LENGTH = 60;

interface SearchFieldProps {
    /** Also the name that screen readers announce. */
    placeholder: string;
    value: string;
    onChangeText: (text: string) => void;
    autoFocus?: boolean;
}

export function SearchField(inputProps: SearchFieldProps) {
    const { t } = useTranslation();
    const { placeholder, value, onChangeText } = inputProps;
    return (
        <InputBox
            {...inputProps}
            role="searchbox"
            aria-label={placeholder}
            icon="search-outline"
            isCompact
            maxLength={MAX_SEARCH_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            trailing={
                value !== '' && (
                    <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
                )
            }
        />
    );
}
