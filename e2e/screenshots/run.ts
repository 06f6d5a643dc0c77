import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { supportedLanguages } from '../../src/i18n/languages';
import { launchChromium } from '../browser/chromium';
import { startPreview, type Preview } from '../browser/preview';
import { startBundleCache } from './bundleCache';
import { captureScenario, OUTPUT_DIRECTORY, type Capture } from './captureScenario';
import type { Scenario } from './scenario';
import { variants, type Variant } from './variants';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const RUNNING_PREVIEW: Preview = { appUrl: 'http://localhost:8081', apiBaseUrl: 'http://127.0.0.1:8080' };
const STACK_FRAME_PATTERN = /\n +at .*/g;
const MAX_ERROR_LENGTH = 700;

const { values: options } = parseArgs({
    options: {
        family: { type: 'string', default: '' },
        scenario: { type: 'string', default: '' },
        variant: { type: 'string', default: '' },
        workers: { type: 'string', default: '2' },
        reuse: { type: 'boolean', default: false }
    }
});

function groupVariants({ isTransient }: Scenario): Variant[][] {
    const selectedVariants = variants.filter(({ name }) => name.match(options.variant));
    if (isTransient) {
        return selectedVariants.map((variant) => [variant]);
    }
    return supportedLanguages
        .map((language) => selectedVariants.filter((variant) => variant.language === language))
        .filter((group) => group.length > 0);
}

async function loadCaptures(fileName: string): Promise<Capture[]> {
    const { scenarios } = await import(pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)).href);
    return scenarios
        .filter(({ name }: Scenario) => name.match(options.scenario))
        .flatMap((scenario: Scenario) => {
            const id = `${path.parse(fileName).name}/${scenario.name}`;
            return groupVariants(scenario).map((group) => ({ id, scenario, variants: group }));
        });
}

async function runCaptures(preview: Preview, captures: Capture[]) {
    const browser = await launchChromium();
    const bundleCache = await startBundleCache(preview.appUrl);
    const remainingCaptures = captures.values();

    async function runWorker() {
        for (const capture of remainingCaptures) {
            const label = `${capture.id} (${capture.variants.map(({ name }) => name).join(', ')})`;
            try {
                await captureScenario(browser, { ...preview, appUrl: bundleCache.url }, capture);
                console.log(`saved  ${label}`);
            } catch (error) {
                process.exitCode = 1;
                const description = error.message.replace(STACK_FRAME_PATTERN, '').slice(0, MAX_ERROR_LENGTH);
                console.error(`FAILED ${label}\n${description}\n`);
            }
        }
    }

    await Promise.all(Array.from({ length: Number(options.workers) }, runWorker));
    await browser.close();
    bundleCache.stop();
}

async function takeScreenshots() {
    const fileNames = readdirSync(SCENARIO_DIRECTORY).filter((fileName) =>
        path.parse(fileName).name.match(options.family)
    );
    const captures = (await Promise.all(fileNames.map(loadCaptures))).flat();
    if (captures.length === 0) {
        throw new Error('--family, --scenario and --variant select no screenshot');
    }

    const ownPreview = options.reuse ? undefined : await startPreview();
    try {
        await runCaptures(ownPreview ?? RUNNING_PREVIEW, captures);
    } finally {
        await ownPreview?.stop();
    }
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

takeScreenshots().catch((error) => {
    console.error(error);
    process.exitCode = 1;
});
