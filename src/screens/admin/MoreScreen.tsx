import { useTranslation } from 'react-i18next';

import { PreferenceRows } from '../../components/account/PreferenceRows';
import { SignOutSection } from '../../components/account/SignOutSection';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useSummaryQuery } from '../../hooks/adminHome/useSummaryQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { TabScreenProps } from '../../navigation/routes';
import { formatMobile, joinDetails } from '../../utils/formatters';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { data: summary, dataUpdatedAt } = useSummaryQuery();
    const openAlertCount = summary?.openFraudAlertCount;

    return (
        <Screen title={t('tabs.more')} dataUpdatedAt={dataUpdatedAt}>
            <ScrollContent>
                <RowGroup>
                    <MenuRow
                        icon="shield-checkmark-outline"
                        title={t('settings.menu.verify')}
                        subtitle={t('settings.menu.verifyDetail')}
                        onPress={() => navigation.navigate('Verify')}
                    />
                    <MenuRow
                        icon="warning-outline"
                        tone={openAlertCount ? 'danger' : 'primary'}
                        title={t('fraudAlerts.title')}
                        subtitle={
                            openAlertCount
                                ? t('settings.menu.openAlerts', { count: openAlertCount })
                                : t('settings.menu.alertsDetail')
                        }
                        onPress={() => navigation.navigate('FraudAlerts')}
                    />
                    <MenuRow
                        icon="bar-chart-outline"
                        title={t('settings.menu.reports')}
                        subtitle={t('settings.menu.reportsDetail')}
                        onPress={() => navigation.navigate('Reports')}
                    />
                    <MenuRow
                        icon="cube-outline"
                        title={t('settings.menu.parts')}
                        subtitle={t('settings.menu.partsDetail')}
                        onPress={() => navigation.navigate('Parts')}
                    />
                    <MenuRow
                        icon="settings-outline"
                        title={t('settings.title')}
                        subtitle={t('settings.menu.settingsDetail')}
                        onPress={() => navigation.navigate('Settings')}
                    />
                </RowGroup>
                <SectionHeader title={t('account.accountSection')} />
                <RowGroup>
                    <MenuRow
                        icon="person-outline"
                        title={t('account.editProfile')}
                        subtitle={joinDetails(user.name, formatMobile(user.mobile))}
                        onPress={() => navigation.navigate('EditProfile')}
                    />
                    <MenuRow
                        icon="key-outline"
                        title={t('account.changePin')}
                        onPress={() => navigation.navigate('ChangePin')}
                    />
                </RowGroup>
                <PreferenceRows />
                <SignOutSection />
            </ScrollContent>
        </Screen>
    );
}
