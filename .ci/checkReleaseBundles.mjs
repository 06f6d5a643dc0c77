import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const MAX_BYTECODE_BYTE_COUNT = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/__tests__)\//;

// The Hermes compiler has no Linux build for Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson(filePath) {
    return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles() {
    const flags = ['--output-dir', OUTPUT_DIRECTORY, '--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])];
    execFileSync('npx', ['expo', 'export', ...flags], {
        env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://pinion.example.com' },
        stdio: 'inherit'
    });
}

function checkBundle(platform) {
    const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const bundle = readFileSync(bundlePath);
    const { sources } = readJson(`${bundlePath}.map`);
    console.log(`${platform}: ${bundle.length} bytes of ${canCompileBytecode ? 'Hermes bytecode' : 'JavaScript'}`);

    assert(sources.includes('/src/App.tsx'), `${platform}: source paths are not relative to the repository root`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert.deepEqual(developmentSources, [], `${platform}: the bundle contains ${developmentSources.join(', ')}`);

    for (const { mobile } of Object.values(readJson('dev/accounts.json'))) {
        assert(!bundle.includes(mobile), `${platform}: the bundle contains the test login ${mobile}`);
    }
    if (canCompileBytecode) {
        assert(
            bundle.length <= MAX_BYTECODE_BYTE_COUNT,
            `${platform}: bytecode exceeds ${MAX_BYTECODE_BYTE_COUNT} bytes`
        );
    }
}

exportBundles();
checkBundle('android');
checkBundle('ios');
