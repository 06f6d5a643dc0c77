import { useState, useSyncExternalStore } from 'react';
import { Button, FlatList, Pressable, StyleSheet, Switch, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { PrinterErrorCode } from '../../src/platform/printerTransport';
import { toSvgPath, type Bitmap } from '../../src/printing/bitmap';
import type { FakePrinter, FakePrinterSettings } from './fakePrinter';

const LABEL_SCALE = 0.45;

interface SettingSwitch {
    label: string;
    isOn(settings: FakePrinterSettings): boolean;
    toSettings(isOn: boolean): Partial<FakePrinterSettings>;
}

function createFlagSwitch(label: string, key: 'isPoweredOn' | 'hasPaper' | 'reportsStatus'): SettingSwitch {
    return { label, isOn: (settings) => settings[key], toSettings: (isOn) => ({ [key]: isOn }) };
}

function createPhoneSwitch(label: string, errorCode: PrinterErrorCode): SettingSwitch {
    return {
        label,
        isOn: (settings) => settings.phoneErrorCode !== errorCode,
        toSettings: (isOn) => ({ phoneErrorCode: isOn ? null : errorCode })
    };
}

const SETTING_SWITCHES: SettingSwitch[] = [
    createFlagSwitch('Printer power', 'isPoweredOn'),
    createFlagSwitch('Paper loaded', 'hasPaper'),
    createFlagSwitch('Reports status', 'reportsStatus'),
    {
        label: 'Wide roll (80 mm)',
        isOn: (settings) => settings.paperWidthMm === 80,
        toSettings: (isOn) => ({ paperWidthMm: isOn ? 80 : 58 })
    },
    createPhoneSwitch('Phone Bluetooth', 'bluetooth_off'),
    createPhoneSwitch('Phone permission', 'permission_denied'),
    createPhoneSwitch('Phone Location', 'location_off')
];

function PrintedLabel({ bitmap }: { bitmap: Bitmap }) {
    const { width, rows } = bitmap;
    return (
        <View style={styles.label}>
            <Svg width={width * LABEL_SCALE} height={rows.length * LABEL_SCALE} viewBox={`0 0 ${width} ${rows.length}`}>
                <Path d={toSvgPath(bitmap)} />
            </Svg>
        </View>
    );
}

/** An overlay with the fake printer's switches and output. Its tab appears once the app has used the printer. */
export function FakePrinterPanel({ printer }: { printer: FakePrinter }) {
    const state = useSyncExternalStore(printer.subscribe, printer.getState);
    const [isOpen, setIsOpen] = useState(false);

    if (state.requestCount === 0) {
        return null;
    }
    if (!isOpen) {
        return (
            <Pressable role="button" testID="fake-printer-tab" style={styles.tab} onPress={() => setIsOpen(true)}>
                <Text style={styles.tabText}>Fake printer · {state.labels.length}</Text>
            </Pressable>
        );
    }
    return (
        <View style={styles.panel}>
            <Button title="Close fake printer" onPress={() => setIsOpen(false)} />
            {SETTING_SWITCHES.map((setting) => (
                <View key={setting.label} style={styles.row}>
                    <Text style={styles.text}>{setting.label}</Text>
                    <Switch
                        aria-label={setting.label}
                        value={setting.isOn(state)}
                        onValueChange={(isOn) => printer.configure(setting.toSettings(isOn))}
                    />
                </View>
            ))}
            <Text style={styles.text}>Labels decoded, newest first: {state.labels.length}</Text>
            <FlatList data={[...state.labels].reverse()} renderItem={({ item }) => <PrintedLabel bitmap={item} />} />
        </View>
    );
}

const styles = StyleSheet.create({
    tab: { position: 'absolute', top: 0, right: 0, paddingHorizontal: 8, paddingVertical: 2, backgroundColor: 'black' },
    tabText: { color: 'white', fontSize: 12 },
    panel: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        width: 284,
        gap: 8,
        padding: 12,
        backgroundColor: 'black'
    },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    text: { color: 'white' },
    label: { alignSelf: 'center', marginBottom: 8, backgroundColor: 'white' }
});
