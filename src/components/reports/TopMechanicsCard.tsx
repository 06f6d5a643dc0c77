import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TopMechanic } from '../../services/schema.gen';
import { formatNumber } from '../../utils/formatters';
import { formatMechanicName } from '../../utils/mechanicName';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ReportCard } from './ReportCard';

export function TopMechanicsCard({ mechanics }: { mechanics: TopMechanic[] }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <ReportCard title={t('reports.topMechanics')} detail={t('reports.pointsUnit')}>
            {mechanics.map(({ userId, name, scanCount, points }) => {
                const displayName = formatMechanicName(name, t);
                return (
                    <ListRow
                        key={userId}
                        isFlush
                        leading={<Avatar name={displayName} />}
                        title={displayName}
                        subtitle={t('reports.scanCount', { count: scanCount })}
                        trailing={
                            <Text variant="bodyStrong" isTabular>
                                {formatNumber(points)}
                            </Text>
                        }
                        onPress={() => navigation.navigate('MechanicDetail', { mechanicId: userId })}
                    />
                );
            })}
        </ReportCard>
    );
}
