import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Wallet } from '../../services/schema.gen';
import { formatNumber, formatRupees, joinDetails } from '../../utils/formatters';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

interface WalletBalanceProps {
    query: UseQueryResult<Wallet>;
    paisePerPoint: number | undefined;
}

export function WalletBalance({ query: { data: wallet, error }, paisePerPoint }: WalletBalanceProps) {
    const { t } = useTranslation();
    const caption = (
        <Text variant="detail" color="onHeaderMuted">
            {t('home.balance')}
        </Text>
    );

    if (!wallet) {
        return (
            <View>
                {caption}
                <View style={styles.unknownBalance}>
                    {error ? (
                        <Text variant="title" color="onHeader">
                            {t('home.balanceUnavailable')}
                        </Text>
                    ) : (
                        <Skeleton width={150} height={36} color="headerOverlay" />
                    )}
                </View>
            </View>
        );
    }

    const { balance, openClaimPoints } = wallet;
    const details = joinDetails(
        paisePerPoint !== undefined &&
            balance > 0 &&
            t('home.worth', { amount: formatRupees(balance * paisePerPoint) }),
        openClaimPoints > 0 && t('home.heldPoints', { points: t('common.points', { count: openClaimPoints }) })
    );

    return (
        <View>
            <View accessible aria-label={`${t('home.balance')}: ${t('common.points', { count: balance })}`}>
                {caption}
                <View style={styles.amount}>
                    <Text variant="display" color="onHeader" isTabular>
                        {formatNumber(balance)}
                    </Text>
                    <Text variant="bodyStrong" color="accent">
                        {t('home.pointsUnit', { count: balance })}
                    </Text>
                </View>
            </View>
            {details !== '' && (
                <Text variant="detail" color="onHeaderMuted">
                    {details}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
    unknownBalance: { minHeight: 48, justifyContent: 'center' }
});
