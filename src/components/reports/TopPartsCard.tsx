import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { TopPart } from '../../services/schema.gen';
import { formatNumber, joinDetails } from '../../utils/formatters';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ReportCard } from './ReportCard';

export function TopPartsCard({ parts }: { parts: TopPart[] }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const maxScanCount = Math.max(...parts.map(({ scanCount }) => scanCount));

    return (
        <ReportCard title={t('reports.topParts')} detail={t('reports.scansUnit')}>
            <View>
                {parts.map(({ partId, name, scanCount }) => (
                    <Touchable
                        key={partId}
                        aria-label={joinDetails(name, t('reports.scanCount', { count: scanCount }))}
                        onPress={() => navigation.navigate('EditPart', { partId })}
                        style={styles.part}
                    >
                        <View style={styles.row}>
                            <Text variant="detail" numberOfLines={2} style={styles.name}>
                                {name}
                            </Text>
                            <Text variant="label" isTabular>
                                {formatNumber(scanCount)}
                            </Text>
                        </View>
                        <ProgressBar value={scanCount} max={maxScanCount} label={name} />
                    </Touchable>
                ))}
            </View>
        </ReportCard>
    );
}

const styles = StyleSheet.create({
    part: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
    name: { flex: 1 }
});
