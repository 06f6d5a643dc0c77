import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetworkMonitor } from '../../platform/networkMonitor';

it('disables the reachability probe', () => {
    createDeviceNetworkMonitor();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
});

// Without its probe, NetInfo on iOS always reports isInternetReachable as false.
it.each([
    [true, true],
    [null, true],
    [false, false]
])('reports isConnected %p as isOnline %p', (isConnected, expected) => {
    const listener = jest.fn();
    createDeviceNetworkMonitor().subscribe(listener);

    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenLastCalledWith(expected);
});
