import type { Page } from 'playwright-core';

const POLL_INTERVAL_MS = 100;
/** Bounds the wait on a screen that never stops changing, such as a print job. */
const MAX_RENDER_POLL_COUNT = 4;

// Source text, not functions: tsx adds helper calls to a function's source, and the page does not define them.
const TRACK_ACTIVITY_SCRIPT = `
    window.activity = { pendingRequestCount: 0, changeCount: 0 };
    new MutationObserver(() => activity.changeCount++).observe(document, { subtree: true, childList: true, characterData: true });

    const nativeFetch = window.fetch;
    window.fetch = async (...parameters) => {
        activity.pendingRequestCount++;
        try {
            const response = await nativeFetch(...parameters);
            await response.clone().arrayBuffer();
            return response;
        } finally {
            activity.pendingRequestCount--;
            activity.changeCount++;
        }
    };
`;
const READ_ACTIVITY_SCRIPT = `
    new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), ${POLL_INTERVAL_MS}))
        .then(() => document.fonts.ready)
        .then(() => activity)
`;

export function trackActivity(page: Page) {
    return page.addInitScript(TRACK_ACTIVITY_SCRIPT);
}

/** Waits until only the requests that the scenario withholds are pending, and the document has stopped changing. */
export async function waitUntilPageIdle(page: Page, getWithheldRequestCount: () => number) {
    let previousChangeCount: number | undefined;
    let renderPollCount = 0;

    while (renderPollCount < MAX_RENDER_POLL_COUNT) {
        const { pendingRequestCount, changeCount } = await page.evaluate(READ_ACTIVITY_SCRIPT);
        const isLoading = pendingRequestCount > getWithheldRequestCount();
        if (!isLoading && changeCount === previousChangeCount) {
            return;
        }
        previousChangeCount = changeCount;
        renderPollCount = isLoading ? 0 : renderPollCount + 1;
    }
}
