import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Mechanic } from '../../services/schema.gen';
import { formatMobile, joinDetails } from '../../utils/formatters';
import { formatMechanicName } from '../../utils/mechanicName';
import { Card } from '../Card';
import { CallMechanicButton } from './CallMechanicButton';
import { IconLine } from './IconLine';
import { MechanicNotice } from './MechanicNotice';
import { MechanicRow } from './MechanicRow';
import { RegistrationActions } from './RegistrationActions';

interface RegistrationCardProps {
    mechanic: Mechanic;
    onReject: (mechanic: Mechanic) => void;
}

/** A pending or rejected mechanic, with what the admin needs in order to decide. */
export function RegistrationCard({ mechanic, onReject }: RegistrationCardProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatAge } = useDateFormatter();
    const { shopName, city, mobile, referrer, createdAt } = mechanic;

    return (
        <Card>
            <View style={styles.header}>
                <View style={styles.identity}>
                    <MechanicRow mechanic={mechanic} subtitle={joinDetails(shopName, city)} isFlush />
                </View>
                <CallMechanicButton mechanic={mechanic} variant="tinted" />
            </View>
            <IconLine icon="phone-portrait-outline" text={joinDetails(formatMobile(mobile), formatAge(createdAt))} />
            {referrer && (
                <IconLine
                    icon="people-outline"
                    text={t('mechanics.referredByName', { name: formatMechanicName(referrer.name, t) })}
                    onPress={() => navigation.navigate('MechanicDetail', { mechanicId: referrer.id })}
                />
            )}
            <MechanicNotice mechanic={mechanic} />
            <RegistrationActions mechanic={mechanic} isCompact onReject={() => onReject(mechanic)} />
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    identity: { flex: 1 }
});
