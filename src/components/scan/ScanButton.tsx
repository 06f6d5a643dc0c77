import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../Button';

interface ScanButtonProps {
    variant?: 'accent' | 'secondary';
    style?: StyleProp<ViewStyle>;
}

export function ScanButton({ variant = 'accent', style }: ScanButtonProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            label={t('scan.title')}
            icon="scan"
            variant={variant}
            onPress={() => navigation.navigate('Scan')}
            style={style}
        />
    );
}
