import type { Locator, Page } from 'playwright-core';

import type { InMemoryApi } from '../../dev/api/inMemoryApi';
import type { FakeCameraSettings } from '../../dev/fakes/fakeCamera';
import type { FakePrinterSettings } from '../../dev/printer/fakePrinter';
import { i18n } from '../../src/i18n/i18n';
import type { CodeKind } from '../../src/platform/camera';
import type { Language } from '../../src/services/schema.gen';
import type { ApiInterceptor } from './apiInterceptor';
import { waitUntilPageIdle } from './pageActivity';
import { createTextPattern, type TextSelector } from './textPattern';

export type AppDriver = ReturnType<typeof createAppDriver>;

interface AppDriverOptions {
    api: InMemoryApi;
    interceptor: ApiInterceptor;
    language: Language;
}

const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'switch', 'checkbox'] as const;

export function createAppDriver(page: Page, { api, interceptor, language }: AppDriverOptions) {
    /** Waits until the app has received its data and drawn it. */
    const waitUntilIdle = () => waitUntilPageIdle(page, interceptor.getWithheldRequestCount);

    /** The topmost sheet, or the whole page without one. */
    function getTopLayer(): Locator {
        return page.locator('body, [aria-modal="true"]').last();
    }

    /** Prefers a match of the whole text to a match of a part. */
    async function findFirst(selector: TextSelector, locate: (pattern: RegExp) => Locator): Promise<Locator> {
        const pattern = createTextPattern(selector, language);
        const partialMatch = locate(pattern).first();
        await partialMatch.waitFor();
        const wholeMatch = locate(new RegExp(`^(?:${pattern.source})$`, pattern.flags)).first();
        return (await wholeMatch.count()) > 0 ? wholeMatch : partialMatch;
    }

    function locateControls(name: RegExp): Locator {
        return CONTROL_ROLES.map((role) => getTopLayer().getByRole(role, { name })).reduce((all, next) => all.or(next));
    }

    function findText(selector: TextSelector) {
        const activeElements = page.locator(':not([aria-hidden="true"] *)').filter({ visible: true });
        return findFirst(selector, (pattern) => page.getByText(pattern).and(activeElements));
    }

    async function performAction(action: Promise<unknown>) {
        await action;
        await waitUntilIdle();
    }

    return {
        page,
        api,
        t: i18n.getFixedT(language),
        waitUntilIdle,
        waitForText: findText,
        press: async (name: TextSelector) => performAction((await findFirst(name, locateControls)).click()),
        async fill(label: TextSelector, text: string) {
            const field = await findFirst(label, (name) =>
                getTopLayer().getByLabel(name).and(page.locator('input:visible, textarea:visible'))
            );
            await performAction(field.fill(text));
        },
        async scrollTo(text: TextSelector) {
            await performAction(
                (await findText(text)).evaluate((element) => element.scrollIntoView({ block: 'center' }))
            );
        },
        goOffline: () => performAction(interceptor.goOffline()),
        async scanCode(payload: string, kind: CodeKind = 'qr') {
            await page.waitForFunction(() => window.fakes.camera.isRunning());
            await performAction(
                page.evaluate((code) => window.fakes.camera.emitCode(code.payload, code.kind), { payload, kind })
            );
        },
        configureCamera: (settings: Partial<FakeCameraSettings>) =>
            page.evaluate((changes) => window.fakes.camera.configure(changes), settings),
        configurePrinter: (settings: Partial<FakePrinterSettings>) =>
            page.evaluate((changes) => window.fakes.printer.configure(changes), settings),
        /** Chooses this file when the file picker next opens. */
        queueFile(name: string, content: string) {
            page.once('filechooser', (chooser) =>
                chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) })
            );
        }
    };
}
