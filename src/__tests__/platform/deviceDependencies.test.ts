import { validate as isValidUuid } from 'uuid';

import { createDeviceDependencies } from '../../platform/deviceDependencies';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-secure-store', () => {
    const items = new Map();
    return {
        getItemAsync: async (key) => items.get(key) ?? null,
        setItemAsync: async (key, value) => void items.set(key, value),
        deleteItemAsync: async (key) => void items.delete(key)
    };
});

const { generateId, tokenStorage } = createDeviceDependencies('https://pinion.example.com');

it('generates distinct UUIDs without the crypto global, as on Hermes', () => {
    delete globalThis.crypto;

    const ids = [generateId(), generateId()];

    expect(ids.every(isValidUuid)).toBe(true);
    expect(ids[0]).not.toBe(ids[1]);
});

it('keeps the session token in the secure store until it is deleted', async () => {
    await tokenStorage.writeToken('token');
    expect(await tokenStorage.readToken()).toBe('token');

    await tokenStorage.deleteToken();
    expect(await tokenStorage.readToken()).toBeNull();
});
