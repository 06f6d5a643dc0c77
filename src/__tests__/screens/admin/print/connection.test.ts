import { act, screen, waitFor } from '@testing-library/react-native';

import { writePrinterPreferences } from '../../../../printing/printerPreferences';
import { pressButton, pressControl } from '../../../support/actions';
import { openPrintScreen, renderConnectedPrintScreen, renderPrintScreen } from './printActions';

describe('connecting a printer', () => {
    it('lists likely printers before devices that were found earlier', async () => {
        await renderPrintScreen();

        await pressButton('Choose a printer');

        const [first, second] = await screen.findAllByText(/MPT-II|Fit Band 4/);
        expect(first).toHaveTextContent('MPT-II');
        expect(second).toHaveTextContent('Fit Band 4');
    });

    it.each([
        ['bluetooth_off', 'Bluetooth is off', 'Open Bluetooth settings', 'bluetooth'],
        ['permission_denied', 'Allow Bluetooth access', 'Open Settings', 'app'],
        ['location_off', 'Location is off', 'Open Location settings', 'location']
    ])('explains %s and opens its setting', async (phoneErrorCode, title, buttonName, expectedSettings) => {
        const app = await renderPrintScreen();
        app.printer.configure({ phoneErrorCode });

        await pressButton('Choose a printer');
        await pressButton(buttonName);

        expect(screen.getByText(title)).toBeOnTheScreen();
        expect(app.openedSettings).toEqual([expectedSettings]);
    });

    it('says that Classic Bluetooth printers never appear when nothing is found', async () => {
        const app = await renderPrintScreen();
        app.printer.configure({ isPoweredOn: false });

        await pressButton('Choose a printer');

        expect(await screen.findByText(/only Classic Bluetooth never appear/)).toBeOnTheScreen();
    });

    it('finds the printer on a second search once Bluetooth is on', async () => {
        const app = await renderPrintScreen();
        app.printer.configure({ phoneErrorCode: 'bluetooth_off' });
        await pressButton('Choose a printer');
        await screen.findByText('Bluetooth is off');
        app.printer.configure({ phoneErrorCode: null });

        await pressButton('Search again');

        expect(await screen.findByText('MPT-II')).toBeOnTheScreen();
    });

    it('finds the connected printer again when the admin changes printers', async () => {
        await renderConnectedPrintScreen();

        await pressButton('Change');

        expect(await screen.findByRole('button', { name: 'MPT-II' })).toBeOnTheScreen();
    });

    it('does not apply the fast mode of one printer to another', async () => {
        await writePrinterPreferences({
            lastPrinter: { id: 'other', name: 'RPP02N' },
            paperWidthMm: 58,
            fastModePrinterIds: ['other']
        });
        await renderPrintScreen();
        await screen.findByText('Not connected · Fast mode');

        await pressButton('Change');
        await pressButton(/MPT-II/);

        expect(await screen.findByText('Connected')).toBeOnTheScreen();
    });

    it('refuses a device that is no ESC/POS printer', async () => {
        await renderPrintScreen();

        await pressButton('Choose a printer');
        await pressButton(/Fit Band 4/);

        expect(await screen.findByText('Pinion can’t print to this device')).toBeOnTheScreen();
    });

    it('explains a failed connection to the chosen printer', async () => {
        const app = await renderConnectedPrintScreen();
        await act(async () => app.printer.configure({ isPoweredOn: false }));

        await pressButton('Print 10 labels');

        expect(await screen.findByText('Couldn’t connect to the printer')).toBeOnTheScreen();
    });

    it('remembers the printer and the paper width after a restart', async () => {
        const app = await renderConnectedPrintScreen();
        await pressControl('tab', '80 mm');

        await app.restart();
        await openPrintScreen();

        expect(await screen.findByText('MPT-II')).toBeOnTheScreen();
        expect(screen.getByRole('tab', { name: '80 mm' })).toBeSelected();
    });

    it('releases the printer when the screen closes', async () => {
        const app = await renderConnectedPrintScreen();

        await pressButton('Back');

        await waitFor(() => expect(app.printer.isConnected()).toBe(false));
    });
});
