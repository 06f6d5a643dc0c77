import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Distributor, Wallet } from '../../services/schema.gen';
import { formatRupees } from '../../utils/formatters';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface RedemptionProgressProps {
    wallet: Wallet;
    distributor: Distributor;
}

/** How far a balance below the minimum is from it. */
export function RedemptionProgress({
    wallet: { balance },
    distributor: { minRedeem, paisePerPoint }
}: RedemptionProgressProps) {
    const { t } = useTranslation();
    const count = minRedeem - balance;
    const progress = t('redeem.progress', { balance, minRedeem });

    return (
        <Card style={styles.card}>
            <Text variant="bodyStrong">
                {paisePerPoint
                    ? t('redeem.pointsToAmount', { count, amount: formatRupees(minRedeem * paisePerPoint) })
                    : t('redeem.pointsToMinimum', { count })}
            </Text>
            <ProgressBar value={balance} max={minRedeem} label={progress} color="accent" />
            <Text variant="detail" color="textMuted">
                {progress}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm }
});
