import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToNetwork(listener: () => void) {
    return onlineManager.subscribe(listener);
}

/** Unlike `useIsOffline`, this does not change when a request fails. */
export function useHasNetwork(): boolean {
    return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}
