import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name))
    );
    const executablePath =
        process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
    if (!executablePath) {
        throw new Error(
            `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH: set CHROMIUM_PATH to the browser's executable`
        );
    }
    return executablePath;
}

export function launchChromium() {
    return chromium.launch({
        executablePath: findChromium(),
        args: ['--disable-gpu', '--disable-software-rasterizer', '--font-render-hinting=none']
    });
}
