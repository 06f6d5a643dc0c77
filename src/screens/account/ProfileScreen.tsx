import { useTranslation } from 'react-i18next';

import { PreferenceRows } from '../../components/account/PreferenceRows';
import { ProfileHero } from '../../components/account/ProfileHero';
import { SignOutSection } from '../../components/account/SignOutSection';
import { HeroScreen } from '../../components/HeroScreen';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDistributorQuery } from '../../hooks/useDistributorQuery';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import type { TabScreenProps } from '../../navigation/routes';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const callPhone = usePhoneCall();
    const { data: distributor, dataUpdatedAt } = useDistributorQuery();
    const supportPhone = distributor?.supportPhone;

    return (
        <HeroScreen hero={<ProfileHero user={user} />} dataUpdatedAt={dataUpdatedAt}>
            <RowGroup>
                <MenuRow
                    icon="person-outline"
                    title={t('account.editProfile')}
                    onPress={() => navigation.navigate('EditProfile')}
                />
                <MenuRow
                    icon="wallet-outline"
                    title={t('account.upi.title')}
                    subtitle={user.upiId ?? t('common.notSet')}
                    onPress={() => navigation.navigate('Upi')}
                />
                <MenuRow
                    icon="key-outline"
                    title={t('account.changePin')}
                    onPress={() => navigation.navigate('ChangePin')}
                />
                {supportPhone ? (
                    <MenuRow
                        icon="call-outline"
                        title={t('common.callDistributor')}
                        subtitle={distributor.name}
                        onPress={() => callPhone(supportPhone)}
                    />
                ) : null}
            </RowGroup>
            <PreferenceRows />
            <RowGroup>
                <MenuRow
                    icon="trash-outline"
                    tone="danger"
                    title={t('account.deletion.title')}
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </RowGroup>
            <SignOutSection />
        </HeroScreen>
    );
}
