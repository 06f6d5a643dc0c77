import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildDevServer, startDevServer, startMetro, stopProcess } from '../../dev/processes';

export interface Preview {
    appUrl: string;
    apiBaseUrl: string;
}

/** The first page load waits for Metro to build the bundle. */
export const BUNDLE_TIMEOUT_MS = 300_000;

const METRO_POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

/** Starts Metro and a dev server with fresh demo data, both on free ports. */
export async function startPreview(): Promise<Preview & { stop: () => Promise<unknown> }> {
    buildDevServer();
    const server = await startDevServer({
        flags: ['-temporary-database'],
        listenAddress: '127.0.0.1:0',
        onLog: (text) => text.includes('ERROR') && process.stderr.write(text)
    });
    const port = await findFreePort();
    const metro = startMetro({ port, apiBaseUrl: server.baseUrl, stdio: ['ignore', 'ignore', 'inherit'] });
    const stop = () => Promise.all([metro, server.process].map(stopProcess));

    const appUrl = `http://localhost:${port}`;
    while (!(await fetch(`${appUrl}/status`).catch(() => null))) {
        if (metro.exitCode !== null || metro.signalCode !== null) {
            await stop();
            throw new Error(`Metro exited with ${metro.exitCode ?? metro.signalCode} before serving ${appUrl}`);
        }
        await sleep(METRO_POLL_INTERVAL_MS);
    }
    return { appUrl, apiBaseUrl: server.baseUrl, stop };
}
