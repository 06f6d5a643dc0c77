import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
    readToken: () => Promise<string | null>;
    writeToken: (token: string) => Promise<void>;
    deleteToken: () => Promise<void>;
}

const SESSION_TOKEN_KEY = 'sessionToken';

export const deviceTokenStorage: TokenStorage = {
    readToken: () => SecureStore.getItemAsync(SESSION_TOKEN_KEY),
    writeToken: (token) =>
        SecureStore.setItemAsync(SESSION_TOKEN_KEY, token, {
            // An iOS backup that is restored on another phone must not carry the session.
            keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        }),
    deleteToken: () => SecureStore.deleteItemAsync(SESSION_TOKEN_KEY)
};
