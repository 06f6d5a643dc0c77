import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readJson<Value>(key: string, defaultValue: Value): Promise<Value> {
    const json = await AsyncStorage.getItem(key);
    return json === null ? defaultValue : (JSON.parse(json) as Value);
}

/** A null `value` deletes the entry. */
export function writeJson(key: string, value: object | null): Promise<void> {
    return value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
}
