import { setStringAsync } from 'expo-clipboard';
import { v7 as generateUuid } from 'uuid';

import { App } from '../../src/App';
import type { AppDependencies } from '../../src/platform/dependencies';
import { createFakeCamera, type FakeCamera } from '../fakes/fakeCamera';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakePushService } from '../fakes/fakePushService';
import { pollRecordedPushes } from '../fakes/pollRecordedPushes';
import { createFakePrinter, type FakePrinter } from '../printer/fakePrinter';
import { FakePrinterPanel } from '../printer/FakePrinterPanel';
import { loadPreviewLabelFont } from '../printer/previewLabelFont';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserTokenStorage, pickBrowserFile } from './browserStandIns';
import { CameraScene } from './CameraScene';
import { FakeCameraPanel } from './FakeCameraPanel';
import { showSystemAction, SystemActionDialog } from './SystemActionDialog';

declare global {
    interface Window {
        /** For screenshot scenarios and the browser's console. */
        fakes: { camera: FakeCamera; printer: FakePrinter };
    }
}

const PRINTER_BYTES_PER_SECOND = 12_000;

function createBrowserNetworkMonitor() {
    const network = createFakeNetwork();
    window.addEventListener('online', () => network.setOnline(true));
    window.addEventListener('offline', () => network.setOnline(false));
    return network;
}

/** Builds the root component of the browser preview: the app with a stand-in for each native capability. */
export function createPreviewApp(apiBaseUrl: string) {
    const camera = createFakeCamera(<CameraScene />);
    const printer = createFakePrinter({ bytesPerSecond: PRINTER_BYTES_PER_SECOND });
    window.fakes = { camera, printer };

    const pushToken = generateUuid();
    const pushService = createFakePushService(pushToken);
    pollRecordedPushes(apiBaseUrl, pushToken, pushService.emitMessage);

    const dependencies: AppDependencies = {
        apiBaseUrl,
        fetch: (request) => fetch(request),
        createWebSocket: (url) => new WebSocket(url),
        networkMonitor: createBrowserNetworkMonitor(),
        generateId: () => generateUuid(),
        tokenStorage: browserTokenStorage,
        pushService,
        camera,
        shareText: (text) => showSystemAction(`The share sheet, with this text:\n\n${text}`),
        copyText: async (text) => void (await setStringAsync(text)),
        openUrl: async (url) => (url.startsWith('http') ? void window.open(url) : showSystemAction(url)),
        systemSettings: {
            openAppSettings: () => showSystemAction('The settings page of the app'),
            openBluetoothSettings: () => showSystemAction('The Bluetooth settings'),
            openLocationSettings: () => showSystemAction('The Location settings')
        },
        isScreenReaderEnabled: async () => false,
        setNativeColorScheme: () => undefined,
        DatePicker: BrowserDatePicker,
        pickFile: pickBrowserFile,
        printerTransport: printer.transport,
        loadLabelFont: loadPreviewLabelFont
    };

    return function PreviewApp() {
        return (
            <>
                <App dependencies={dependencies} />
                <FakeCameraPanel camera={camera} apiBaseUrl={apiBaseUrl} />
                <FakePrinterPanel printer={printer} />
                <SystemActionDialog />
            </>
        );
    };
}
