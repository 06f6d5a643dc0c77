import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { User } from '../../services/schema.gen';
import { formatMobile, joinDetails } from '../../utils/formatters';
import { Avatar } from '../Avatar';
import { Text } from '../Text';

export function ProfileHero({ user }: { user: User }) {
    const workplace = joinDetails(user.shopName, user.city);
    return (
        <View style={styles.hero}>
            <Avatar name={user.name} size={64} fill="accent" />
            <View style={styles.text}>
                <Text variant="figure" color="onHeader" role="heading" numberOfLines={2}>
                    {user.name}
                </Text>
                {workplace !== '' && (
                    <Text variant="detail" color="onHeaderMuted" numberOfLines={2}>
                        {workplace}
                    </Text>
                )}
                <Text variant="detail" color="onHeaderMuted">
                    {formatMobile(user.mobile)}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
    text: { flex: 1 }
});
