import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';

import { loseResponse } from '../../dev/api/replies';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import { pollRecordedPushes } from '../../dev/fakes/pollRecordedPushes';
import { mountApp } from '../../src/__tests__/support/mountApp';
import { cancelQueryTimers } from '../../src/__tests__/support/queryTimers';
import type { Account } from './api';
import { addTeardownStep, getBaseUrl } from './testServer';

/**
 * Renders the whole app on a new phone, against the test's server: signed in as `account`, or signed out without one.
 * One app runs at a time, so this closes the previous one.
 */
export async function launchApp(account?: Account, { hasPushToken = true } = {}) {
    await cleanupAsync();
    cancelQueryTimers();
    await AsyncStorage.clear();

    const requestLinesToLose = new Set<string>();
    const pushToken = hasPushToken ? randomUUID() : null;
    const phone = createFakePhone({
        apiBaseUrl: getBaseUrl(),
        async fetch(request) {
            const response = await fetch(request);
            const isLost = requestLinesToLose.delete(`${request.method} ${new URL(request.url).pathname}`);
            return isLost ? loseResponse() : response;
        },
        createWebSocket(url) {
            // Unlike the phone's WebSocket, `ws` throws an error event that has no listener.
            const socket = new WebSocket(url).on('error', () => undefined);
            socket.on(
                'close',
                phone.network.subscribe((isOnline) => isOnline || socket.terminate())
            );
            return socket;
        },
        pushToken
    });
    if (pushToken) {
        addTeardownStep(pollRecordedPushes(getBaseUrl(), pushToken, phone.push.emitMessage));
    }
    addTeardownStep(cleanupAsync);

    return {
        ...(await mountApp(phone, account?.session)),
        /** The server handles the next such request, for example `POST /scan`, and the app gets no response. */
        loseNextResponse: (requestLine: string) => void requestLinesToLose.add(requestLine)
    };
}
