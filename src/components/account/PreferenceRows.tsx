import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../contexts/LanguageContext';
import { themePreferences, useTheme } from '../../contexts/ThemeContext';
import { languages } from '../../i18n/languages';
import { MenuRow } from '../MenuRow';
import { OptionSheet } from '../OptionSheet';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { LanguageSheet } from './LanguageSheet';

export function PreferenceRows() {
    const { t } = useTranslation();
    const { language } = useLanguage();
    const { preference, setPreference } = useTheme();
    const [openSheet, setOpenSheet] = useState<'language' | 'theme'>();
    const closeSheet = () => setOpenSheet(undefined);

    return (
        <>
            <SectionHeader title={t('account.appSection')} />
            <RowGroup>
                <MenuRow
                    icon="globe-outline"
                    title={t('account.language')}
                    subtitle={languages[language].name}
                    onPress={() => setOpenSheet('language')}
                />
                <MenuRow
                    icon="moon-outline"
                    title={t('account.theme')}
                    subtitle={t(`account.themes.${preference}`)}
                    onPress={() => setOpenSheet('theme')}
                />
            </RowGroup>
            {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
            {openSheet === 'theme' && (
                <OptionSheet
                    title={t('account.theme')}
                    options={themePreferences.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
                    selectedValue={preference}
                    onSelect={setPreference}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
