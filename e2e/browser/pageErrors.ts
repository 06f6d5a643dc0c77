import type { Page } from 'playwright-core';

/** Returns a set that receives the page's uncaught exceptions and `console.error` messages. */
export function collectPageErrors(page: Page): Set<string> {
    const messages = new Set<string>();
    page.on('pageerror', (error) => messages.add(error.message));
    page.on('console', (message) => {
        // The browser's own reports of failed requests have no arguments.
        if (message.type() === 'error' && message.args().length > 0) {
            messages.add(message.text());
        }
    });
    return messages;
}
