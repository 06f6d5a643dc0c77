import { execFileSync, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
const DEV_SERVER_PATH = path.join(
    REPOSITORY_ROOT,
    'build',
    process.platform === 'win32' ? 'pinion-dev.exe' : 'pinion-dev'
);

/** `go run` does not forward SIGTERM to the program, so the server is built first and started directly. */
export function buildDevServer(): void {
    execFileSync('go', ['build', '-o', DEV_SERVER_PATH, './dev'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
}

interface DevServerOptions {
    flags: string[];
    listenAddress?: string;
    onLog: (text: string) => void;
}

/** Resolves once the server accepts requests. */
export async function startDevServer({ flags, listenAddress = process.env.LISTEN_ADDRESS, onLog }: DevServerOptions) {
    const serverProcess = spawn(DEV_SERVER_PATH, flags, {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, LISTEN_ADDRESS: listenAddress },
        stdio: ['ignore', 'pipe', 'pipe']
    });
    let lastLogText = '';
    serverProcess.stderr.setEncoding('utf8').on('data', (text: string) => {
        lastLogText = text;
        onLog(text);
    });

    const baseUrl = await new Promise<string>((resolve, reject) => {
        createInterface(serverProcess.stdout).on('line', (line) => {
            const url = /listening on (\S+)/.exec(line)?.[1];
            if (url) {
                resolve(url);
            }
        });
        serverProcess.on('error', reject);
        serverProcess.on('close', (exitCode) =>
            reject(new Error(`the dev server exited with code ${exitCode}`, { cause: lastLogText }))
        );
    });
    return { baseUrl, process: serverProcess };
}

interface MetroOptions {
    port: number;
    apiBaseUrl: string;
    stdio: StdioOptions;
}

/** Metro is reachable from the local network only when the API is. */
export function startMetro({ port, apiBaseUrl, stdio }: MetroOptions): ChildProcess {
    const apiUrl = new URL(apiBaseUrl);
    const isLoopbackOnly = apiUrl.hostname === '127.0.0.1';
    const hostFlag = isLoopbackOnly ? '--localhost' : '--lan';

    return spawn(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', hostFlag, '--port', String(port)],
        {
            cwd: REPOSITORY_ROOT,
            stdio,
            env: {
                ...process.env,
                // The project uses none of Expo's hosted services.
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                // Only a phone needs Expo's QR code and the desktop debugger that it downloads at start-up.
                EXPO_UNSTABLE_HEADLESS: isLoopbackOnly ? '1' : '0',
                EXPO_PUBLIC_DEV_API_PORT: apiUrl.port
            }
        }
    );
}

export async function stopProcess(childProcess: ChildProcess): Promise<void> {
    if (childProcess.exitCode === null && childProcess.signalCode === null) {
        childProcess.kill('SIGTERM');
        await once(childProcess, 'exit');
    }
}
