import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HistoryRow } from '../../components/history/HistoryRow';
import { PagedList } from '../../components/PagedList';
import { ScanButton } from '../../components/scan/ScanButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { historyTypes, useHistoryQuery } from '../../hooks/history/useHistory';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { TabScreenProps } from '../../navigation/routes';

export function HistoryScreen({ navigation, route }: TabScreenProps<'History'>) {
    const { t } = useTranslation();
    const { formatDay } = useDateFormatter();
    const type = route.params?.type ?? 'scans';
    const query = useHistoryQuery(type);

    const toolbar = (
        <SegmentedControl
            options={historyTypes.map((value) => ({ value, label: t(`history.types.${value}`) }))}
            selectedValue={type}
            onSelect={(value) => navigation.setParams({ type: value })}
        />
    );

    const emptyState = (
        <EmptyState
            icon={type === 'scans' ? 'qr-code-outline' : 'gift-outline'}
            title={t(`history.empty.${type}.title`)}
            message={t(`history.empty.${type}.message`)}
        >
            {type === 'scans' ? (
                <ScanButton />
            ) : (
                <Button label={t('redeem.title')} onPress={() => navigation.navigate('Redeem')} />
            )}
        </EmptyState>
    );

    return (
        <Screen title={t('tabs.history')} toolbar={toolbar} dataUpdatedAt={query.dataUpdatedAt}>
            <PagedList
                key={type}
                query={query}
                getSectionTitle={(item) => formatDay(item.createdAt)}
                renderItem={(item) => <HistoryRow item={item} isGroupedByDay />}
                emptyState={emptyState}
            />
        </Screen>
    );
}
