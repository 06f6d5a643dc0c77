import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '../../../dev/fakes/emitter';

/** Makes the preset's inert AppState mock start in the foreground. Returns the function that changes its state. */
export function mockAppState() {
    const changes = createEmitter<AppStateStatus>();
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => ({
        remove: changes.subscribe(listener)
    }));

    return (state: AppStateStatus) => {
        AppState.currentState = state;
        changes.emit(state);
    };
}
