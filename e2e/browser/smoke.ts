import assert from 'node:assert/strict';
import { test } from 'node:test';

import accounts from '../../dev/accounts.json';
import { launchChromium } from './chromium';
import { collectPageErrors } from './pageErrors';
import { BUNDLE_TIMEOUT_MS, startPreview } from './preview';

function parsePoints(text: string): number {
    return Number(text.replace(/\D/g, ''));
}

test('a demo mechanic signs in, scans a demo code and sees the balance rise', async (context) => {
    const preview = await startPreview();
    context.after(preview.stop);
    const browser = await launchChromium();
    context.after(() => browser.close());
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-IN' });
    const pageErrors = collectPageErrors(page);

    const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
    const readBalance = async () => parsePoints(await page.getByLabel('Wallet balance').getAttribute('aria-label'));

    await page.goto(preview.appUrl, { timeout: BUNDLE_TIMEOUT_MS });
    await page.getByLabel('Mobile number').fill(accounts.active.mobile);
    await page.getByLabel('6-digit PIN').fill(accounts.active.pin);
    await pressButton('Sign in');
    const initialBalance = await readBalance();

    await pressButton('Scan a part');
    const scanResponse = page.waitForResponse((response) => response.url().endsWith('/scan'));
    await pressButton('Unclaimed');
    const { points } = await (await scanResponse).json();

    // The result returns to Home by itself.
    await page.getByRole('button', { name: 'Scan a part' }).waitFor();
    await page.getByLabel(`Wallet balance: ${(initialBalance + points).toLocaleString('en-IN')} points`).waitFor();
    assert(points > 0, `the scan earned ${points} points`);
    assert.deepEqual([...pageErrors], []);
});
