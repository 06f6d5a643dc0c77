import { randomUUID } from 'node:crypto';

import type { AppDependencies } from '../../src/platform/dependencies';
import type { PickedFile } from '../../src/platform/filePicker';
import type { TokenStorage } from '../../src/platform/tokenStorage';
import { createFakePrinter } from '../printer/fakePrinter';
import { loadNodeLabelFont } from '../printer/nodeLabelFont';
import { createFakeCamera } from './fakeCamera';
import { createFakeDatePicker } from './fakeDatePicker';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePushService } from './fakePushService';

export type FakePhone = ReturnType<typeof createFakePhone>;

interface FakePhoneOptions extends Pick<AppDependencies, 'apiBaseUrl' | 'fetch' | 'createWebSocket'> {
    pushToken: string | null;
}

function createMemoryTokenStorage(): TokenStorage {
    let storedToken: string | null = null;
    return {
        readToken: async () => storedToken,
        writeToken: async (token) => void (storedToken = token),
        deleteToken: async () => void (storedToken = null)
    };
}

function createFakeScreenReader() {
    let isEnabled = false;
    return { isEnabled: async () => isEnabled, setEnabled: (value: boolean) => void (isEnabled = value) };
}

/** The dependencies of an app that runs in a test, with the fakes that drive and observe it. */
export function createFakePhone({ pushToken, ...server }: FakePhoneOptions) {
    const fakes = {
        camera: createFakeCamera(),
        datePicker: createFakeDatePicker(),
        network: createFakeNetwork(),
        printer: createFakePrinter(),
        push: createFakePushService(pushToken),
        screenReader: createFakeScreenReader(),
        tokenStorage: createMemoryTokenStorage(),
        sharedTexts: [] as string[],
        copiedTexts: [] as string[],
        openedUrls: [] as string[],
        nativeColorSchemes: [] as string[],
        openedSettings: [] as ('app' | 'bluetooth' | 'location')[],
        /** Each opening of the file picker takes the first entry. An empty queue means that the user cancels. */
        filesToPick: [] as PickedFile[]
    };

    const dependencies: AppDependencies = {
        ...server,
        fetch: (request) =>
            fakes.network.isOnline() ? server.fetch(request) : Promise.reject(new TypeError('Network request failed')),
        networkMonitor: fakes.network,
        generateId: () => randomUUID(),
        tokenStorage: fakes.tokenStorage,
        pushService: fakes.push,
        camera: fakes.camera,
        shareText: async (text) => void fakes.sharedTexts.push(text),
        copyText: async (text) => void fakes.copiedTexts.push(text),
        openUrl: async (url) => void fakes.openedUrls.push(url),
        systemSettings: {
            openAppSettings: async () => void fakes.openedSettings.push('app'),
            openBluetoothSettings: async () => void fakes.openedSettings.push('bluetooth'),
            openLocationSettings: async () => void fakes.openedSettings.push('location')
        },
        isScreenReaderEnabled: fakes.screenReader.isEnabled,
        setNativeColorScheme: (scheme) => void fakes.nativeColorSchemes.push(scheme),
        DatePicker: fakes.datePicker.DatePicker,
        pickFile: async () => fakes.filesToPick.shift() ?? null,
        printerTransport: fakes.printer.transport,
        loadLabelFont: loadNodeLabelFont
    };

    return { ...fakes, dependencies };
}
