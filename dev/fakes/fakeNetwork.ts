import type { NetworkMonitor } from '../../src/platform/networkMonitor';
import { createEmitter } from './emitter';

export function createFakeNetwork() {
    const changes = createEmitter<boolean>();
    let isOnline = true;

    const monitor: NetworkMonitor = {
        subscribe(listener) {
            listener(isOnline);
            return changes.subscribe(listener);
        }
    };

    return {
        ...monitor,
        isOnline: () => isOnline,
        setOnline(value: boolean) {
            isOnline = value;
            changes.emit(value);
        }
    };
}
