import { screen } from '@testing-library/react-native';

import { pressButton } from '../src/__tests__/support/actions';
import { openFromMore } from '../src/__tests__/support/inventoryActions';
import { addMechanic, earnPoints, registerAdmin } from './support/api';
import { launchApp } from './support/launchApp';

const OPENED_MESSAGE = 'The download is opening in your browser';

async function launchReports() {
    const admin = await registerAdmin();
    await earnPoints(admin, await addMechanic(admin), 750);
    const app = await launchApp(admin);
    await openFromMore('Reports');
    await screen.findByText('Points issued');
    return app;
}

it('reports a scan of today', async () => {
    await launchReports();

    expect(screen.getByText('1 in all')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Front brake pad set · 1 scan' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Ravi Kumar' })).toHaveTextContent(/1 scan.*750/);
});

it('opens a link that downloads the workbook of the picked dates without a session', async () => {
    const app = await launchReports();
    await pressButton('From');
    await app.selectDate('2024-01-01');

    await pressButton('Export to Excel');
    await pressButton('Download');
    await screen.findByText(OPENED_MESSAGE);

    const response = await fetch(app.openedUrls[0]);
    expect(response.headers.get('Content-Disposition')).toMatch(/2024-01-01.*2024-12-31\.xlsx/);
    expect(await response.text()).toContain('xl/workbook.xml');
});

it('opens no link while the phone is offline', async () => {
    const app = await launchReports();
    await app.setOnline(false);

    await pressButton('Export to Excel');
    await pressButton('Download');

    expect(await screen.findByText(/You’re offline, so nothing was sent/)).toBeVisible();
    expect(app.openedUrls).toEqual([]);
});

it('opens one link when the first response is lost', async () => {
    const app = await launchReports();
    app.loseNextResponse('POST /admin/exports');
    await pressButton('Export to Excel');

    await pressButton('Download');
    await screen.findByText(/The server didn’t confirm this/);
    await pressButton('Download');
    await screen.findByText(OPENED_MESSAGE);

    expect(app.openedUrls).toHaveLength(1);
});
