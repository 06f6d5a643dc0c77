import type { PickedFile } from '../../src/platform/filePicker';
import type { TokenStorage } from '../../src/platform/tokenStorage';

export const SESSION_TOKEN_KEY = 'preview.sessionToken';

export const browserTokenStorage: TokenStorage = {
    readToken: async () => localStorage.getItem(SESSION_TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(SESSION_TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(SESSION_TOKEN_KEY)
};

export async function pickBrowserFile(): Promise<PickedFile | null> {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
    });

    const file = input.files?.[0];
    if (!file) {
        return null;
    }
    return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
