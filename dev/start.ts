import { once } from 'node:events';

import accounts from './accounts.json';
import { buildDevServer, startDevServer, startMetro, stopProcess } from './processes';

const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function printInstructions(apiBaseUrl: string) {
    console.log(`\nApp: http://localhost:${METRO_PORT} (set the browser's device toolbar to a phone size)`);
    console.log(`API: ${apiBaseUrl}`);
    console.log('Test logins of the demo data, from dev/accounts.json:');
    for (const [label, { mobile, pin }] of Object.entries(accounts)) {
        console.log(`  ${label.padEnd(10)} mobile ${mobile}  PIN ${pin}`);
    }
    console.log();
}

/** Runs the dev server and Metro until either exits or a signal arrives. Arguments are passed to the dev server. */
async function runDevelopment() {
    console.log('Starting the dev server. The first run compiles it and creates the demo data.');
    buildDevServer();
    const server = await startDevServer({ flags: process.argv.slice(2), onLog: (text) => process.stderr.write(text) });
    const metro = startMetro({ port: METRO_PORT, apiBaseUrl: server.baseUrl, stdio: 'inherit' });
    printInstructions(server.baseUrl);

    const childProcesses = [server.process, metro];
    await Promise.race([
        ...childProcesses.map(async (childProcess) => ([process.exitCode] = await once(childProcess, 'exit'))),
        ...STOP_SIGNALS.map((signal) => new Promise((resolve) => process.on(signal, resolve)))
    ]);
    await Promise.all(childProcesses.map(stopProcess));
}

runDevelopment().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
