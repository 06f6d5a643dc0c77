import { readFileSync } from 'node:fs';

const FONT_PATH =
    require.resolve('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf');

/** Reads the label font in Node, for tests and the benchmark. */
export function loadNodeLabelFont(): Promise<Uint8Array> {
    return Promise.resolve(new Uint8Array(readFileSync(FONT_PATH)));
}
