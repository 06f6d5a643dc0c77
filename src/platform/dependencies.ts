import type { Camera } from './camera';
import type { DatePicker } from './datePicker';
import type { PickedFile } from './filePicker';
import type { NetworkMonitor } from './networkMonitor';
import type { PrinterTransport } from './printerTransport';
import type { PushService } from './pushService';
import type { SystemSettings } from './systemSettings';
import type { TokenStorage } from './tokenStorage';

/** Everything outside the JavaScript runtime that the app uses. The entry point builds one value and passes it to `App`. */
export interface AppDependencies {
    /** Base URL of the API, without a trailing slash. */
    apiBaseUrl: string;
    fetch: (request: Request) => Promise<Response>;
    createWebSocket: (url: string) => WebSocket;
    networkMonitor: NetworkMonitor;
    /** Returns a UUIDv7. Idempotency keys that ascend with time share pages of the server's index. */
    generateId: () => string;
    tokenStorage: TokenStorage;
    pushService: PushService;
    camera: Camera;
    shareText: (text: string) => Promise<void>;
    copyText: (text: string) => Promise<void>;
    /** Rejects when no installed app handles the URL's scheme. */
    openUrl: (url: string) => Promise<void>;
    systemSettings: SystemSettings;
    isScreenReaderEnabled: () => Promise<boolean>;
    /** Sets the theme of native dialogs. `unspecified` follows the phone. */
    setNativeColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
    DatePicker: DatePicker;
    /** Resolves to null when the user cancels. */
    pickFile: () => Promise<PickedFile | null>;
    printerTransport: PrinterTransport;
    loadLabelFont: () => Promise<Uint8Array>;
}
