import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Path } from 'react-native-svg';

import { createPrintReplies } from '../../../../../dev/printer/printReplies';
import { toSvgPath } from '../../../../printing/bitmap';
import { listCommands } from '../../../printing/labelImages';
import { pressButton, pressControl } from '../../../support/actions';
import { renderApp } from '../../../support/renderApp';
import {
    createPayloads,
    decodePrintedPayloads,
    getLastSentProgress,
    openPrintScreen,
    renderConnectedPrintScreen
} from './printActions';

jest.mock('expo-keep-awake');

/** Starts a job and holds the printer in label 2 until `app.printer.releaseWrites()`. */
async function startHeldJob() {
    const app = await renderConnectedPrintScreen();
    app.printer.holdWritesAfterLabels(2);
    await pressButton('Print 10 labels');
    await screen.findByText(/^Label 2 ·/);
    return app;
}

describe('opening the Print screen', () => {
    it('offers Retry when the label font cannot be read', async () => {
        const app = await renderApp({ role: 'admin', replies: createPrintReplies() });
        jest.spyOn(app.dependencies, 'loadLabelFont').mockRejectedValueOnce(new Error('storage is full'));
        await openPrintScreen();

        await pressButton('Retry');

        expect(await screen.findByLabelText(/Preview of label 1,/)).toBeOnTheScreen();
    });

    it('offers no job once the batch turns out to be voided', async () => {
        const app = await renderConnectedPrintScreen();
        app.api.setReply(
            'GET /batches/{id}',
            createPrintReplies({ status: 'voided', unclaimedCount: 0 })['GET /batches/{id}']
        );

        await app.setOnline(false);
        await app.setOnline(true);

        expect(await screen.findByText('Nothing to print')).toBeOnTheScreen();
    });
});

describe('a print job', () => {
    it('prints every label in order and reports the count', async () => {
        const app = await renderConnectedPrintScreen({ quantity: 3 });

        await pressButton('Print 3 labels');

        expect(await screen.findByText('Complete')).toBeOnTheScreen();
        expect(decodePrintedPayloads(app.printer)).toEqual(createPayloads(1, 2, 3));
        await waitFor(() => expect(getLastSentProgress(app)).toEqual({ printedCount: 3 }));
    });

    it.each([58, 80])('prints exactly the dots of the %i mm preview', async (paperWidthMm) => {
        const app = await renderConnectedPrintScreen({ quantity: 1 });
        app.printer.configure({ paperWidthMm });
        await pressControl('tab', `${paperWidthMm} mm`);
        const expectedPath = (await screen.findByLabelText(/Preview of label 1,/)).findByType(Path).props.d;

        await pressButton('Print 1 label');
        await screen.findByText('Complete');

        expect(app.printer.getState().labels.map(toSvgPath)).toEqual([expectedPath]);
    });

    it('shows the progress and the time remaining', async () => {
        await startHeldJob();

        expect(screen.getByText('1 of 10 printed')).toBeOnTheScreen();
        expect(screen.getByText(/^Label 2 · .+ left$/)).toBeOnTheScreen();
    });

    it('keeps the screen awake only once it has started', async () => {
        jest.mocked(useKeepAwake).mockClear();
        const app = await renderConnectedPrintScreen();
        app.printer.holdWritesAfterLabels(1);
        expect(useKeepAwake).not.toHaveBeenCalled();

        await pressButton('Print 10 labels');

        expect(useKeepAwake).toHaveBeenCalled();
    });

    it.each(['Pause', 'Cancel printing'])(
        'finishes the current label and keeps the count on "%s"',
        async (buttonName) => {
            const app = await startHeldJob();

            await pressButton(buttonName);
            app.printer.releaseWrites();

            expect(await screen.findByRole('button', { name: 'Resume from label 3' })).toBeOnTheScreen();
            expect(decodePrintedPayloads(app.printer)).toEqual(createPayloads(1, 2));
        }
    );

    it('continues when the admin declines to leave', async () => {
        const app = await startHeldJob();

        await pressButton('Back');
        await pressButton('Keep printing');
        app.printer.releaseWrites();

        expect(await screen.findByText('10 of 10 printed')).toBeOnTheScreen();
    });

    it('finishes and reports the current label before leaving', async () => {
        const app = await startHeldJob();

        await pressButton('Back');
        await pressButton('Stop and leave');
        app.printer.releaseWrites();

        expect(await screen.findByRole('button', { name: 'Print labels' })).toBeOnTheScreen();
        await waitFor(() => expect(getLastSentProgress(app)).toEqual({ printedCount: 2 }));
    });
});

describe('a test label', () => {
    it('uses no real code and changes no count', async () => {
        const app = await renderConnectedPrintScreen();

        await pressButton(/Print a test label/);
        await pressButton('Print test label');

        expect(await screen.findByText('Test label sent to the printer')).toBeOnTheScreen();
        expect(decodePrintedPayloads(app.printer)).toEqual(['PINION TEST LABEL']);
        expect(getLastSentProgress(app)).toBeUndefined();
    });

    it.each([
        ['Yes, turn on fast mode', true],
        ['No, keep it off', false]
    ])('decides the mode of the next job with "%s"', async (answer, isCenteringExpected) => {
        const app = await renderConnectedPrintScreen({ quantity: 1 });
        await pressButton(/Fast mode/);
        await pressButton('Print test label');
        await pressButton(answer);
        const jobOffset = app.printer.getReceivedBytes().length;

        await pressButton('Print 1 label');
        await screen.findByText('Complete');

        const commands = listCommands(app.printer.getReceivedBytes().slice(jobOffset));
        expect(commands.includes('ESC a')).toBe(isCenteringExpected);
    });
});
