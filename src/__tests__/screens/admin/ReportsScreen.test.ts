import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { topMechanic } from '../../../../dev/api/fixtures/accounts';
import { report } from '../../../../dev/api/fixtures/reports';
import { replyWithError } from '../../../../dev/api/replies';
import { ScanBarChart } from '../../../components/reports/ScanBarChart';
import { countDaysBetween } from '../../../utils/localDate';
import { pressButton, pressControl } from '../../support/actions';
import { openFromMore } from '../../support/inventoryActions';
import { renderApp } from '../../support/renderApp';

// The real BarChart starts a timeout that it never clears, which would fire after the test.
jest.mock('react-native-gifted-charts', () => ({ BarChart: 'BarChart' }));

async function renderReports(fields = {}) {
    const app = await renderApp({ role: 'admin', replies: { 'GET /admin/reports': { ...report, ...fields } } });
    await openFromMore('Reports');
    await screen.findByText('Points issued');
    return { ...app, getRanges: () => app.api.getRequests('GET /admin/reports').map(({ query }) => query) };
}

it('shows the totals, the top parts and the top mechanics', async () => {
    await renderReports();

    for (const text of ['8,42,300', '5,16,000', '12,04,150', '4,518 in all', '18']) {
        expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.getByRole('button', { name: 'Clutch plate 200 mm · 2,100 scans' })).toBeVisible();
    expect(screen.getByRole('button', { name: topMechanic.name })).toHaveTextContent(/212 scans.*11,480/);
});

it.each([
    [1120, 1000, '+12%'],
    [250, 1000, '−75%'],
    [1001, 1000, 'Level with previous'],
    [500, 0, 'Previous period: 0']
])('compares %d points with a previous %d as "%s"', async (pointsIssued, previousPoints, expected) => {
    await renderReports({ pointsIssued, previousPeriod: { ...report.previousPeriod, pointsIssued: previousPoints } });

    expect(screen.getByText(expected)).toBeVisible();
});

it('requests 30 days at first, then the selected preset', async () => {
    const app = await renderReports();

    await pressControl('radio', '7 days');

    await waitFor(() => expect(app.getRanges().map(({ from, to }) => countDaysBetween(from, to) + 1)).toEqual([30, 7]));
});

it('requests the picked dates', async () => {
    const app = await renderReports();

    await pressButton('From');
    await app.selectDate('2025-04-01');
    await pressButton('To');
    await app.selectDate('2025-06-30');

    await waitFor(() => expect(app.getRanges().at(-1)).toEqual({ from: '2025-04-01', to: '2025-06-30' }));
});

it('fits one bar per day into the measured width', async () => {
    await renderReports();
    const plot = screen.UNSAFE_getByType(ScanBarChart).find(({ props }) => props.onLayout);

    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 280 } } });

    const { data, barWidth, spacing } = screen.UNSAFE_getByType(BarChart).props;
    expect(data.map(({ value }) => value)).toEqual(report.scansPerDay.map(({ scanCount }) => scanCount));
    expect(data.length * (barWidth + spacing)).toBeCloseTo(280);
});

it('steps from the highest day to the next one', async () => {
    await renderReports();
    await screen.findByText('892 scans');

    await pressButton('Later dates');

    expect(await screen.findByText('318 scans')).toBeVisible();
});

it('replaces the chart when the range has no scans', async () => {
    await renderReports({ scanCount: 0, topParts: [], topMechanics: [] });

    expect(screen.getByText('No scans in these dates')).toBeVisible();
    expect(screen.queryByText('Scans per day')).toBeNull();
});

it('explains an export link that no browser opens', async () => {
    const app = await renderReports();
    jest.spyOn(app.dependencies, 'openUrl').mockRejectedValue(new Error('no activity handles https'));

    await pressButton('Export to Excel');
    await pressButton('Download');

    expect(await screen.findByText(/No browser could open the download/)).toBeOnTheScreen();
});

it('explains a range with too many rows to export', async () => {
    const app = await renderReports();
    app.api.setReply('POST /admin/exports', replyWithError(400, 'export_too_large'));

    await pressButton('Export to Excel');
    await pressButton('Download');

    expect(await screen.findByText(/more rows than one Excel sheet holds/)).toBeVisible();
    expect(app.openedUrls).toEqual([]);
});
