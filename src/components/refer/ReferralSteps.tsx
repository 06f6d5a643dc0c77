import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';

const steps = [
    { name: 'register', icon: 'person-add-outline', tone: 'primary' },
    { name: 'approve', icon: 'shield-checkmark-outline', tone: 'primary' },
    { name: 'earn', icon: 'gift-outline', tone: 'warning' }
] as const;

export function ReferralSteps({ referralBonus }: { referralBonus: number }) {
    const { t } = useTranslation();
    const points = t('common.points', { count: referralBonus });
    return (
        <Card>
            <Text variant="bodyStrong" role="heading">
                {t('refer.howItWorks')}
            </Text>
            {steps.map(({ name, icon, tone }) => (
                <View key={name} style={styles.step}>
                    <IconCircle icon={icon} tone={tone} size={36} />
                    <Text variant="detail" style={styles.text}>
                        {t(`refer.steps.${name}`, { points })}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 }
});
