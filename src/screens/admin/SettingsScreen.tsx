import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingRows } from '../../components/settings/SettingRows';
import { useSettingsQuery } from '../../hooks/settings/useSettings';

export function SettingsScreen() {
    const { t } = useTranslation();
    const query = useSettingsQuery();
    return (
        <Screen title={t('settings.title')} dataUpdatedAt={query.dataUpdatedAt}>
            <ScrollContent onRefresh={query.refetch}>
                <QueryView query={query}>{(settings) => <SettingRows settings={settings} />}</QueryView>
            </ScrollContent>
        </Screen>
    );
}
