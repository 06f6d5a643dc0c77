import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

async function downloadFile(url: string) {
    const response = await fetch(url);
    const body = Buffer.from(await response.arrayBuffer());
    if (response.status >= 500) {
        console.error(`Metro failed to build ${url}: ${body.toString().slice(0, 1000)}`);
    }
    return { status: response.status, contentType: response.headers.get('Content-Type') ?? '', body };
}

/** Serves Metro's files from memory, so that one run builds the bundle once and every scenario shows the same code. */
export async function startBundleCache(metroUrl: string) {
    const files = new Map<string, ReturnType<typeof downloadFile>>();

    const server = createServer(async ({ url: path }, response) => {
        if (!files.has(path)) {
            files.set(path, downloadFile(metroUrl + path));
        }
        try {
            const { status, contentType, body } = await files.get(path);
            response.writeHead(status, { 'Content-Type': contentType }).end(body);
        } catch (error) {
            console.error(`Metro at ${metroUrl} did not serve ${path}: ${error}`);
            response.destroy();
        }
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');

    return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => server.close() };
}
