import { useState, useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';

import type { CodeKind } from '../../src/platform/camera';
import type { FakeCamera } from '../fakes/fakeCamera';

interface DemoCode {
    kind: 'unclaimed' | 'claimed' | 'voided' | 'barcode';
    payload: string;
}

interface FakeCameraPanelProps {
    camera: FakeCamera;
    apiBaseUrl: string;
}

const FOREIGN_PAYLOAD = 'https://parts.example.com/p/88213';

function CodeButton({ label, onPress }: { label: string; onPress: () => void }) {
    return (
        <Pressable role="button" style={styles.button} onPress={onPress}>
            <Text style={styles.text}>{label}</Text>
        </Pressable>
    );
}

function CodePicker({ camera, apiBaseUrl }: FakeCameraPanelProps) {
    const [typedPayload, setTypedPayload] = useState('');
    const [caption, setCaption] = useState('Fake camera: choose what it sees');

    // Fetched on each press, so that "Unclaimed" is a code that nobody has scanned yet.
    async function emitDemoCode(kind: DemoCode['kind']) {
        const response = await fetch(`${apiBaseUrl}/dev/codes`).catch(() => null);
        const demoCodes: DemoCode[] = response?.ok ? (await response.json()).items : [];
        const demoCode = demoCodes.find((code) => code.kind === kind);
        if (demoCode) {
            camera.emitCode(demoCode.payload, kind === 'barcode' ? 'barcode' : 'qr');
        } else {
            setCaption(`The dev server sent no ${kind} code. Type one below.`);
        }
    }

    function emitTypedPayload() {
        const kind: CodeKind = /^\d+$/.test(typedPayload) && camera.canDetect('barcode') ? 'barcode' : 'qr';
        camera.emitCode(typedPayload, kind);
    }

    return (
        <View testID="fake-camera-panel" style={styles.panel}>
            <Text style={styles.text}>{caption}</Text>
            <ScrollView horizontal contentContainerStyle={styles.buttons}>
                {camera.canDetect('qr') && (
                    <>
                        <CodeButton label="Unclaimed" onPress={() => emitDemoCode('unclaimed')} />
                        <CodeButton label="Claimed" onPress={() => emitDemoCode('claimed')} />
                        <CodeButton label="Voided" onPress={() => emitDemoCode('voided')} />
                        <CodeButton label="Foreign" onPress={() => camera.emitCode(FOREIGN_PAYLOAD)} />
                    </>
                )}
                {camera.canDetect('barcode') && <CodeButton label="Barcode" onPress={() => emitDemoCode('barcode')} />}
            </ScrollView>
            <TextInput
                aria-label="Fake camera content"
                placeholder="Or type any QR text or barcode, then Enter"
                placeholderTextColor="darkgray"
                value={typedPayload}
                onChangeText={setTypedPayload}
                onSubmitEditing={emitTypedPayload}
                style={[styles.button, styles.text]}
            />
        </View>
    );
}

/** An overlay that chooses the code in front of the fake camera. It is visible while the camera runs. */
export function FakeCameraPanel(props: FakeCameraPanelProps) {
    const isRunning = useSyncExternalStore(props.camera.subscribe, props.camera.isRunning);
    return isRunning ? <CodePicker {...props} /> : null;
}

const styles = StyleSheet.create({
    panel: {
        position: 'absolute',
        top: 64,
        alignSelf: 'center',
        width: 344,
        gap: 6,
        padding: 8,
        borderRadius: 12,
        backgroundColor: '#000000CC'
    },
    buttons: { flexGrow: 1, gap: 4 },
    button: { flexGrow: 1, paddingHorizontal: 6, paddingVertical: 8, borderRadius: 8, backgroundColor: '#FFFFFF26' },
    text: { color: 'white', fontSize: 12, textAlign: 'center' }
});
