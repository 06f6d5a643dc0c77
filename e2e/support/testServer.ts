import { startDevServer, stopProcess } from '../../dev/processes';

let baseUrl: string | null = null;
let teardownSteps: (() => unknown)[] = [];

/** Registers a step that runs after the current test, before the server stops. Steps run in reverse order. */
export function addTeardownStep(step: () => unknown) {
    teardownSteps.unshift(step);
}

export function getBaseUrl(): string {
    if (baseUrl === null) {
        throw new Error('the server runs only during a test and its beforeEach hooks');
    }
    return baseUrl;
}

/** Starts a server on an empty database of its own, which the server drops when it stops. */
export async function startTestServer() {
    const server = await startDevServer({
        flags: ['-no-seed', '-temporary-database'],
        listenAddress: '127.0.0.1:0',
        onLog: (text) => /ERROR|DATA RACE/.test(text) && console.error(`The server logged an error: ${text}`)
    });
    baseUrl = server.baseUrl;
    addTeardownStep(() => stopProcess(server.process));
}

export async function stopTestServer() {
    for (const step of teardownSteps) {
        await step();
    }
    teardownSteps = [];
    baseUrl = null;
}
