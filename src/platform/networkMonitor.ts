import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
    /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
    subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/**
 * Reports whether the phone has a network connection. Reachability is not probed: on a weak signal a probe fails
 * while a request would succeed, and a failed request already tells the app that the server is unreachable.
 */
export function createDeviceNetworkMonitor(): NetworkMonitor {
    // By default NetInfo polls a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        // `isConnected` is null while unknown, which must not block requests.
        subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
    };
}
