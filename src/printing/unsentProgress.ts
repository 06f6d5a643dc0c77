import { readJson, writeJson } from './jsonStorage';

const STORAGE_KEY = 'unsentPrintProgress';

/** By batch id, the `printedCount` that the server has not acknowledged. */
type UnsentProgress = Record<string, number>;

let lastUpdate: Promise<unknown> = Promise.resolve();

export function readUnsentProgress(): Promise<UnsentProgress> {
    return readJson(STORAGE_KEY, {});
}

/** Runs one update at a time, so that an acknowledgement cannot overwrite a count saved meanwhile. */
function updateUnsentProgress(update: (progress: UnsentProgress) => UnsentProgress): Promise<void> {
    const pendingUpdate = lastUpdate.then(async () => writeJson(STORAGE_KEY, update(await readUnsentProgress())));
    lastUpdate = pendingUpdate.catch(() => undefined);
    return pendingUpdate;
}

export function saveUnsentProgress(batchId: string, printedCount: number): Promise<void> {
    return updateUnsentProgress((progress) => ({ ...progress, [batchId]: printedCount }));
}

/** Sends every saved count and deletes it once `sendCount` resolves. Stops at the first rejection. */
export async function sendUnsentProgress(
    sendCount: (batchId: string, printedCount: number) => Promise<void>
): Promise<void> {
    for (const [batchId, sentCount] of Object.entries(await readUnsentProgress())) {
        await sendCount(batchId, sentCount);
        await updateUnsentProgress((progress) => {
            const { [batchId]: savedCount, ...otherProgress } = progress;
            return savedCount === sentCount ? otherProgress : progress;
        });
    }
}
