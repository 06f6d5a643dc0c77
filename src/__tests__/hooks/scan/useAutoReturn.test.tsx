import { act, renderHook } from '@testing-library/react-native';

import { DependenciesContext } from '../../../contexts/DependenciesContext';
import { AUTO_RETURN_DELAY_SECONDS, useAutoReturn } from '../../../hooks/scan/useAutoReturn';
import { mockAppState } from '../../support/appState';

async function renderAutoReturn({ hasScreenReader = false } = {}) {
    const setAppState = mockAppState();
    const onReturn = jest.fn();
    const dependencies = { isScreenReaderEnabled: async () => hasScreenReader };
    const { unmount } = renderHook(() => useAutoReturn(onReturn), {
        wrapper: ({ children }) => <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    });
    await act(async () => undefined);
    return { onReturn, setAppState, unmount };
}

function advanceSeconds(secondCount: number) {
    for (let index = 0; index < secondCount; index++) {
        act(() => jest.advanceTimersByTime(1000));
    }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns once, at the end of the countdown', async () => {
    const { onReturn } = await renderAutoReturn();

    advanceSeconds(AUTO_RETURN_DELAY_SECONDS - 1);
    expect(onReturn).not.toHaveBeenCalled();

    advanceSeconds(60);
    expect(onReturn).toHaveBeenCalledTimes(1);
});

it('never returns while a screen reader is on', async () => {
    const { onReturn } = await renderAutoReturn({ hasScreenReader: true });
    advanceSeconds(60);
    expect(onReturn).not.toHaveBeenCalled();
});

it('pauses in the background', async () => {
    const { onReturn, setAppState } = await renderAutoReturn();

    act(() => setAppState('background'));
    advanceSeconds(60);
    expect(onReturn).not.toHaveBeenCalled();

    act(() => setAppState('active'));
    advanceSeconds(AUTO_RETURN_DELAY_SECONDS);
    expect(onReturn).toHaveBeenCalledTimes(1);
});

it('stops when the result is dismissed', async () => {
    const { onReturn, unmount } = await renderAutoReturn();
    advanceSeconds(AUTO_RETURN_DELAY_SECONDS - 1);
    unmount();
    advanceSeconds(60);
    expect(onReturn).not.toHaveBeenCalled();
});
