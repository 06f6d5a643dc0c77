import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../contexts/LanguageContext';
import { languages, supportedLanguages } from '../../i18n/languages';
import { OptionSheet } from '../OptionSheet';

const options = supportedLanguages.map((value) => ({ value, label: languages[value].name }));

export function LanguageSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    const { language, setLanguage } = useLanguage();
    return (
        <OptionSheet
            title={t('account.language')}
            options={options}
            selectedValue={language}
            onSelect={setLanguage}
            onClose={onClose}
        />
    );
}
