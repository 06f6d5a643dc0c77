import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorToken } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { Mechanic, Wallet } from '../../services/schema.gen';
import { formatNumber } from '../../utils/formatters';
import { formatMechanicName } from '../../utils/mechanicName';
import { ProfileHero } from '../account/ProfileHero';
import { Gradient } from '../Gradient';
import { Text } from '../Text';
import { canBeApproved } from './RegistrationActions';

export function MechanicProfileCard({ mechanic, wallet }: { mechanic: Mechanic; wallet: Wallet | undefined }) {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return (
        <Gradient style={styles.card}>
            <ProfileHero user={{ ...mechanic, name: formatMechanicName(mechanic.name, t) }} />
            {!canBeApproved(mechanic.status) && (
                <View style={[styles.figures, { borderColor: colors.headerOverlay }]}>
                    <Figure label={t('mechanics.balance')} value={mechanic.balance} color="accent" />
                    <Figure label={t('mechanics.monthPoints')} value={wallet?.monthPoints} />
                    <Figure label={t('mechanics.scanCount')} value={wallet?.scanCount} />
                </View>
            )}
        </Gradient>
    );
}

function Figure({
    label,
    value,
    color = 'onHeader'
}: {
    label: string;
    value: number | undefined;
    color?: ColorToken;
}) {
    const text = value === undefined ? '–' : formatNumber(value);
    return (
        <View accessible aria-label={`${label}: ${text}`} style={styles.figure}>
            <Text variant="figure" color={color} isTabular>
                {text}
            </Text>
            <Text variant="caption" color="onHeaderMuted">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.card },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.md,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
        borderTopWidth: 1
    },
    figure: { flexGrow: 1 }
});
