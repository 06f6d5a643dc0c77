import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/** A choice that is stored on the phone for all accounts. `value` is undefined until the user makes one. */
export function useStoredPreference<Value extends string>(storageKey: string, allowedValues: readonly Value[]) {
    const [state, setState] = useState<{ isLoaded: boolean; value?: Value }>({ isLoaded: false });

    useEffect(() => {
        AsyncStorage.getItem(storageKey).then(
            (stored) => setState({ isLoaded: true, value: allowedValues.find((value) => value === stored) }),
            () => setState({ isLoaded: true })
        );
    }, [storageKey, allowedValues]);

    const setValue = useCallback(
        (value: Value) => {
            setState({ isLoaded: true, value });
            void AsyncStorage.setItem(storageKey, value);
        },
        [storageKey]
    );

    return { ...state, setValue };
}
