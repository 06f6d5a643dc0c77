import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecentActivityQuery } from '../../hooks/history/useHistory';
import { HistoryRow } from '../history/HistoryRow';
import { ListSkeleton } from '../ListSkeleton';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { TextLink } from '../TextLink';
import { HowToEarn } from './HowToEarn';
import { RetryCard } from './RetryCard';

export function RecentActivity() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useRecentActivityQuery();

    function openHistory() {
        navigation.navigate('MechanicTabs', { screen: 'History', params: { type: 'scans' } });
    }

    if (query.data?.length === 0) {
        return <HowToEarn />;
    }
    return (
        <>
            <SectionHeader
                title={t('home.recentActivity')}
                action={<TextLink label={t('common.seeAll')} onPress={openHistory} />}
            />
            {query.data && (
                <RowGroup>
                    {query.data.map((item) => (
                        <HistoryRow key={item.id} item={item} isCompact />
                    ))}
                </RowGroup>
            )}
            {!query.data && (query.error ? <RetryCard query={query} /> : <ListSkeleton itemCount={3} />)}
        </>
    );
}
