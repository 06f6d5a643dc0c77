import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
    title: string;
    actions?: ReactNode;
}

/** A large title on a tab; a back button and a small title on a stack screen. */
export function ScreenHeader({ title, actions }: ScreenHeaderProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;

    return (
        <View style={[styles.header, isTab && styles.tabHeader]}>
            {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
            <Text variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={2} style={styles.title}>
                {title}
            </Text>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.xs,
        paddingRight: spacing.sm
    },
    tabHeader: { minHeight: 64, paddingLeft: spacing.gutter },
    title: { flex: 1 }
});
