import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatNumber, formatSignedNumber } from '../../utils/formatters';
import { DetailRow } from '../DetailRow';
import { Icon } from '../Icon';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

const NO_VALUE = '–';

interface ClaimSummaryProps {
    balance: number;
    /** Undefined while the amount is invalid. */
    points: number | undefined;
}

export function ClaimSummary({ balance, points }: ClaimSummaryProps) {
    const { t } = useTranslation();
    return (
        <>
            <RowGroup>
                <DetailRow label={t('home.balance')} value={formatNumber(balance)} />
                <DetailRow label={t('redeem.thisClaim')} value={points ? formatSignedNumber(-points) : NO_VALUE} />
                <DetailRow
                    label={t('redeem.remainingBalance')}
                    value={points ? formatNumber(balance - points) : NO_VALUE}
                />
            </RowGroup>
            <View style={styles.note}>
                <Icon name="information-circle" size={20} color="textMuted" />
                <Text variant="detail" color="textMuted" style={styles.noteText}>
                    {t('redeem.holdNote')}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
    noteText: { flex: 1 }
});
