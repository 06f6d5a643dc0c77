import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import type { FakePhone } from '../../../dev/fakes/fakePhone';
import { App } from '../../App';
import type { CodeKind } from '../../platform/camera';
import type { Session } from '../../services/schema.gen';
import { createSessionStore } from '../../services/sessionStore';
import { mockAppState } from './appState';

/** Renders the whole app on `phone`. Returns the phone's fakes and the actions that happen outside the app's controls. */
export async function mountApp(phone: FakePhone, storedSession?: Session) {
    // Responses and timers update the app at any time, as they do on a phone, so React must not expect act() around them.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const setAppState = mockAppState();

    async function startApp() {
        render(<App dependencies={phone.dependencies} />);
        await act(async () => undefined);
    }

    if (storedSession) {
        await createSessionStore(phone.tokenStorage).startSession(storedSession);
    }
    await startApp();

    return {
        ...phone,
        user: userEvent.setup(),
        /** Waits for the camera to run, then shows it a code for `frameCount` frames. */
        async scanCode(payload: string, { kind = 'qr' as CodeKind, frameCount = 1 } = {}) {
            await waitFor(() => expect(phone.camera.isRunning()).toBe(true));
            await act(async () => {
                for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
                    phone.camera.emitCode(payload, kind);
                }
            });
        },
        selectDate: (date: string) => act(async () => phone.datePicker.getProps().onSelect(date)),
        setOnline: (isOnline: boolean) => act(async () => phone.network.setOnline(isOnline)),
        setAppState: (state: AppStateStatus) => act(async () => setAppState(state)),
        /** A cold start: memory is lost, while the session token and AsyncStorage remain. */
        async restart() {
            screen.unmount();
            await startApp();
        }
    };
}
