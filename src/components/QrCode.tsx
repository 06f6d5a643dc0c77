import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

interface QrCodeProps {
    payload: string;
    /** The name that screen readers announce. */
    label: string;
}

/** Black on white in both themes, because scanners reject an inverted code. */
export function QrCode({ payload, label }: QrCodeProps) {
    const { colors } = useTheme();
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={[styles.quietZone, { backgroundColor: colors.paper, borderColor: colors.border }]}
        >
            <QRCode value={payload} size={168} color={colors.ink} backgroundColor={colors.paper} />
        </View>
    );
}

const styles = StyleSheet.create({
    quietZone: { alignSelf: 'center', padding: spacing.xl, borderRadius: radii.card, borderWidth: 1 }
});
