import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { AccessibilityInfo, Appearance, Linking, Share } from 'react-native';
import { v7 as generateUuid } from 'uuid';
import { createBlePrinterTransport } from './ble/blePrinterTransport';
import { deviceCamera } from './camera';
import { DeviceDatePicker } from './datePicker';
import type { AppDependencies } from './dependencies';
import { pickDeviceFile } from './filePicker';
import { loadLabelFont } from './labelFont';
import { createDeviceNetworkMonitor } from './networkMonitor';
import { devicePushService } from './pushService';
import { deviceSystemSettings } from './systemSettings';
import { deviceTokenStorage } from './tokenStorage';

const UUID_BYTE_COUNT = 16;

export function createDeviceDependencies(apiBaseUrl: string): AppDependencies {
    return {
        apiBaseUrl,
        fetch: (request) => fetch(request),
        createWebSocket: (url) => new WebSocket(url),
        networkMonitor: createDeviceNetworkMonitor(),
        // Hermes has no `crypto` global, which uuid reads unless it is given random bytes.
        generateId: () => generateUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
        tokenStorage: deviceTokenStorage,
        pushService: devicePushService,
        camera: deviceCamera,
        shareText: async (text) => {
            await Share.share({ message: text });
        },
        copyText: async (text) => {
            await setStringAsync(text);
        },
        openUrl: (url) => Linking.openURL(url),
        systemSettings: deviceSystemSettings,
        isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
        setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme),
        DatePicker: DeviceDatePicker,
        pickFile: pickDeviceFile,
        printerTransport: createBlePrinterTransport(),
        loadLabelFont
    };
}
