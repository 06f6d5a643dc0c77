import type { PickedFile } from '../../platform/filePicker';
import { pressButton, pressControl } from './actions';

export async function openFromMore(title: string) {
    await pressControl('tab', 'More');
    await pressButton(new RegExp(`^${title}`));
}

export async function openBatch(name: RegExp) {
    await pressControl('tab', 'Batches');
    await pressButton(name);
}

export async function openNewBatch() {
    await pressControl('tab', 'Batches');
    await pressButton('New batch');
}

export async function openVoidBatchSheet() {
    await pressButton('Batch actions');
    await pressButton(/^Void batch/);
}

export async function openImport() {
    await openFromMore('Parts');
    await pressButton('Import');
}

export function createPickedFile(content: string): PickedFile {
    const bytes = new TextEncoder().encode(content);
    return { name: 'parts.csv', byteCount: bytes.length, readBytes: async () => bytes };
}

export async function chooseFile(app: { filesToPick: PickedFile[] }, file: PickedFile) {
    app.filesToPick.push(file);
    await pressButton(/^Choose (a|another) file$/);
}
