import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** The picture behind the viewfinder: a label on a workbench. */
export function CameraScene() {
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Defs>
                    <RadialGradient id="workbench" cx="50%" cy="40%" r="65%">
                        <Stop offset="0" stopColor="#4A4842" />
                        <Stop offset="1" stopColor="#141518" />
                    </RadialGradient>
                </Defs>
                <Rect width="100%" height="100%" fill="url(#workbench)" />
            </Svg>
            <View style={styles.label}>
                <QRCode value="MLQ1:SAMPLELABELTOKEN" ecl="H" size={104} />
                <Text style={styles.caption}>Sample label</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    scene: { alignItems: 'center', justifyContent: 'center', paddingBottom: 56 },
    label: { gap: 6, padding: 14, borderRadius: 8, backgroundColor: 'white', transform: [{ rotate: '-5deg' }] },
    caption: { fontSize: 12, fontWeight: 'bold', textAlign: 'center' }
});
