import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { loseResponse, replyWithError } from '../../../../../dev/api/replies';
import { createSampleCode } from '../../../../../dev/printer/sampleLabels';
import { readUnsentProgress, saveUnsentProgress } from '../../../../printing/unsentProgress';
import { fillField, pressButton } from '../../../support/actions';
import { renderApp } from '../../../support/renderApp';
import {
    createPayloads,
    decodePrintedPayloads,
    echoSentProgress,
    getLastSentProgress,
    openPrintScreen,
    renderConnectedPrintScreen,
    renderPrintScreen,
    resumeToCompletion,
    setServerPrintedCount
} from './printActions';

/** Prints four of ten labels, after which the printer takes on `faultSettings`. */
async function printUntilFault(app, faultSettings = { isPoweredOn: false }) {
    app.printer.configureAfterLabels(4, faultSettings);
    await pressButton('Print 10 labels');
    await screen.findByText('Stopped');
}

async function renderWithUnsentProgress() {
    const app = await renderConnectedPrintScreen();
    app.api.setReply('PATCH /batches/{id}', loseResponse);
    await printUntilFault(app);
    return app;
}

async function typeLastGoodLabel(text) {
    await pressButton('Choose another label');
    await fillField('Last good label', text);
}

describe('an interrupted job', () => {
    it('names paper-out and does not count the unconfirmed label', async () => {
        await printUntilFault(await renderConnectedPrintScreen(), { hasPaper: false });

        expect(screen.getByText('The printer is out of paper')).toBeOnTheScreen();
        expect(screen.getByText('4 of 10 printed')).toBeOnTheScreen();
    });

    it('tells the admin which label to discard after the app was killed', async () => {
        const app = await renderConnectedPrintScreen();
        app.printer.holdWritesAfterLabels(5);
        await pressButton('Print 10 labels');
        await screen.findByText(/^Label 5 ·/);

        await app.restart();
        await openPrintScreen();

        expect(await screen.findByText(/If any of label 5 comes out, throw it away/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Resume from label 5' })).toBeOnTheScreen();
    });

    it("resumes from the phone's count after a restart when the server has none", async () => {
        const app = await renderWithUnsentProgress();
        await app.restart();
        await openPrintScreen();

        await resumeToCompletion(app, 5);

        expect(decodePrintedPayloads(app.printer)).toEqual(createPayloads(1, 2, 3, 4, 5, 6, 7, 8, 9, 10));
    });

    it("resumes from the server's count when another phone has printed further", async () => {
        const app = await renderWithUnsentProgress();
        setServerPrintedCount(app, 8);

        app.printer.configure({ isPoweredOn: true });
        await pressButton(/Resume from label/);
        await screen.findByText('Complete');

        expect(decodePrintedPayloads(app.printer)).toEqual(createPayloads(1, 2, 3, 4, 9, 10));
    });

    it('prints the loaded codes without a network', async () => {
        const app = await renderConnectedPrintScreen();
        app.printer.holdWritesAfterLabels(1);
        await pressButton('Print 10 labels');
        await screen.findByText('Label 1');

        await app.setOnline(false);
        app.printer.releaseWrites();

        expect(await screen.findByText('10 of 10 printed')).toBeOnTheScreen();
    });

    it('explains that a job cannot start without a network', async () => {
        const app = await renderConnectedPrintScreen();
        await app.setOnline(false);

        await pressButton('Print 10 labels');

        expect(await screen.findByText('Couldn’t load the next labels')).toBeOnTheScreen();
    });

    it('leaves no code in storage', async () => {
        await renderWithUnsentProgress();
        const readStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
        await waitFor(async () => expect(await readStorage()).toContain('unclaimedCount'));

        expect(await readStorage()).not.toMatch(
            new RegExp(`${createSampleCode(1).token}|${createSampleCode(5).token}`)
        );
    });
});

describe('unsent progress', () => {
    it('reaches the server at start-up, without the Print screen', async () => {
        await saveUnsentProgress('batch-id', 4);

        const app = await renderApp({ role: 'admin' });

        await waitFor(() => expect(getLastSentProgress(app)).toEqual({ printedCount: 4 }));
    });

    it('reaches the server when the connection returns', async () => {
        await saveUnsentProgress('batch-id', 4);
        const app = await renderApp({ role: 'admin', isOnline: false });

        await app.setOnline(true);

        await waitFor(() => expect(getLastSentProgress(app)).toEqual({ printedCount: 4 }));
    });

    it('is deleted when its batch does not exist', async () => {
        await saveUnsentProgress('batch-id', 4);

        await renderApp({ role: 'admin', replies: { 'PATCH /batches/{id}': replyWithError(404, 'not_found') } });

        await waitFor(async () => expect(await readUnsentProgress()).toEqual({}));
    });
});

describe('correcting the last good label', () => {
    it('is suggested when the printer reports no status', async () => {
        const app = await renderConnectedPrintScreen();
        app.printer.configure({ reportsStatus: false });

        await printUntilFault(app);

        expect(screen.getByText(/If your last good label isn’t #4/)).toBeOnTheScreen();
    });

    it.each([
        ['2', /Labels 3 to 4 will print again/],
        ['5', /Label 5 will count as printed/]
    ])('states the consequence of %s in place of 4', async (text, expectedWarning) => {
        await renderConnectedPrintScreen({ printedCount: 4 });

        await typeLastGoodLabel(text);

        expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
    });

    it('overrides a higher unsent count', async () => {
        const app = await renderWithUnsentProgress();
        await typeLastGoodLabel('2');
        echoSentProgress(app);

        await pressButton('Save');
        await screen.findByText('2 of 10 printed');
        expect(getLastSentProgress(app)).toEqual({ printedCount: 2, isCorrection: true });
        await resumeToCompletion(app, 3);

        expect(decodePrintedPayloads(app.printer).slice(4)).toEqual(createPayloads(3, 4, 5, 6, 7, 8, 9, 10));
    });

    it('shows the corrected count when the batch cannot be reloaded', async () => {
        const app = await renderPrintScreen({ printedCount: 4 });
        await typeLastGoodLabel('2');
        echoSentProgress(app);
        app.api.queueReply('GET /batches/{id}', loseResponse);

        await pressButton('Save');

        expect(await screen.findByText('2 of 10 printed')).toBeOnTheScreen();
    });

    it('keeps the unsent count when the correction fails', async () => {
        await renderWithUnsentProgress();
        await typeLastGoodLabel('2');

        await pressButton('Save');

        expect(await screen.findByText(/The server didn’t confirm this/)).toBeOnTheScreen();
        expect(Object.values(await readUnsentProgress())).toEqual([4]);
    });
});
