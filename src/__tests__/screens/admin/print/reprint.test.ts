import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../support/actions';
import {
    createPayloads,
    decodePrintedPayloads,
    getLastSentProgress,
    openPrintScreen,
    renderConnectedPrintScreen,
    renderPrintScreen,
    resumeToCompletion
} from './printActions';

async function submitReprint(firstLabel, lastLabel) {
    await pressButton(/Reprint labels/);
    await screen.findByText('Destroy the old copies');
    await fillField('From label', firstLabel);
    await fillField('To label', lastLabel);
    await pressButton('Reprint');
}

describe('reprinting', () => {
    it('prints the range without changing the count', async () => {
        const app = await renderConnectedPrintScreen({ printedCount: 8 });

        await submitReprint('2', '3');

        expect(await screen.findByText('2 of 2 reprinted')).toBeOnTheScreen();
        expect(decodePrintedPayloads(app.printer)).toEqual(createPayloads(2, 3));
        expect(getLastSentProgress(app)).toBeUndefined();
    });

    it('asks for a printer first when none has been chosen', async () => {
        await renderPrintScreen({ printedCount: 10 });

        await pressButton(/Reprint labels/);
        await pressButton(/MPT-II/);

        expect(await screen.findByLabelText('From label')).toBeOnTheScreen();
    });

    it('resumes inside the range after a disconnect and a restart', async () => {
        const app = await renderConnectedPrintScreen({ printedCount: 8 });
        app.printer.configureAfterLabels(1, { isPoweredOn: false });
        await submitReprint('2', '4');
        await screen.findByText('Stopped');
        await app.restart();
        await openPrintScreen();

        await resumeToCompletion(app, 3);

        expect(decodePrintedPayloads(app.printer)).toEqual(createPayloads(2, 3, 4));
    });

    it.each([
        ['7', '9', 'Enter a whole number from 1 to 8.'],
        ['5', '2', 'This can’t be lower than the first label.']
    ])('refuses the range %s to %s when 8 are printed', async (firstLabel, lastLabel, expectedError) => {
        await renderConnectedPrintScreen({ printedCount: 8 });

        await submitReprint(firstLabel, lastLabel);

        expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    });
});
