// Measures the bytes and the CPU time of one label in each print mode: npm run benchmark:labels
import { cpus } from 'node:os';

import { encodeBitmap, type PrintMode } from '../../src/printing/escPos';
import { createLabelRenderer, type LabelRenderer } from '../../src/printing/label/labelRenderer';
import type { PaperWidthMm } from '../../src/printing/paper';
import { loadNodeLabelFont } from './nodeLabelFont';
import { countFullWidthBytes, createSampleLabel } from './sampleLabels';

const WARM_UP_LABEL_COUNT = 100;
const LABEL_COUNT = 1_000;
const PRINT_MODES: PrintMode[] = ['standard', 'fast'];
const CASES: { description: string; name: string; paperWidthMm: PaperWidthMm }[] = [
    { description: 'one line, Latin', name: 'Front brake pad set', paperWidthMm: 58 },
    { description: 'one line, Devanagari', name: 'फ्रंट ब्रेक पैड सेट, हैवी ड्यूटी', paperWidthMm: 58 },
    { description: 'two lines, Latin', name: 'Clutch plate and pressure plate assembly, 200 mm', paperWidthMm: 58 },
    { description: 'one line, Latin', name: 'Front brake pad set', paperWidthMm: 80 }
];

function measureLabels(renderLabel: LabelRenderer, mode: PrintMode, labelCount: number) {
    const labels = Array.from({ length: labelCount }, (_value, index) => createSampleLabel(index + 1));
    let byteCount = 0;
    let fullWidthByteCount = 0;
    const startTime = performance.now();
    for (const label of labels) {
        const bitmap = renderLabel(label);
        byteCount += encodeBitmap(bitmap, mode).length;
        fullWidthByteCount += countFullWidthBytes(bitmap);
    }
    return {
        'full-width bytes': fullWidthByteCount / labelCount,
        bytes: Math.round(byteCount / labelCount),
        ratio: Number((byteCount / fullWidthByteCount).toFixed(3)),
        'ms to render and encode': Number(((performance.now() - startTime) / labelCount).toFixed(2))
    };
}

async function runBenchmark() {
    const fontBytes = await loadNodeLabelFont();
    const results = CASES.flatMap(({ description, name, paperWidthMm }) =>
        PRINT_MODES.map((mode) => {
            const renderLabel = createLabelRenderer(fontBytes, { name, sku: 'BP-2041' }, paperWidthMm);
            measureLabels(renderLabel, mode, WARM_UP_LABEL_COUNT);
            return {
                label: `${paperWidthMm} mm, ${description}`,
                mode,
                ...measureLabels(renderLabel, mode, LABEL_COUNT)
            };
        })
    );
    console.log(`Mean of ${LABEL_COUNT} labels; Node ${process.version}; ${cpus()[0]?.model}`);
    console.table(results);
}

void runBenchmark();
