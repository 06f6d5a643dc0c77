import { screen, within } from '@testing-library/react-native';

import { emptySummary } from '../../../../dev/api/fixtures/reports';
import { loseResponse } from '../../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

it.each([
    ['Pending registrations', '1'],
    ['Open claims', '2'],
    ['Open fraud alerts', '4'],
    ['Today’s scans', '684']
])('shows the count of %s', async (countName, expectedCount) => {
    await renderApp({ role: 'admin' });

    const row = await screen.findByRole('button', { name: countName });

    expect(await within(row).findByText(expectedCount)).toBeOnTheScreen();
});

it.each([
    ['Pending registrations', 'Salim Qureshi'],
    ['Open claims', 'anil.motors@examplebank'],
    ['Open fraud alerts', 'Fraud alerts'],
    ['Today’s scans', 'Oil filter']
])('opens the list behind the count %s', async (countName, expectedText) => {
    await renderApp({ role: 'admin' });

    await pressButton(countName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens an unfiltered list from a count after an earlier search', async () => {
    await renderApp({ role: 'admin' });
    await pressControl('tab', 'Mechanics');
    await pressButton('Search');
    await fillField('Name, mobile, shop or city', 'Anil');
    await pressControl('tab', 'Home');

    await pressButton(/Pending registrations/);

    expect(await screen.findByRole('tab', { name: 'Pending · 1', selected: true })).toBeOnTheScreen();
});

it('shows no count until Retry loads a summary that failed', async () => {
    const app = await renderApp({ role: 'admin', replies: { 'GET /admin/summary': loseResponse } });
    await screen.findByText('No connection');
    expect(screen.queryByText('0')).not.toBeOnTheScreen();

    app.api.resetReply('GET /admin/summary');
    await pressButton('Retry');

    expect(await screen.findByText('684')).toBeOnTheScreen();
});

describe('first steps', () => {
    it.each([
        [/Add a support phone/, 'Settings'],
        [/Create your first batch/, 'New batch'],
        [/Add your first mechanic/, 'Add mechanic']
    ])('leads from %s to %s', async (stepName, expectedTitle) => {
        await renderApp({ role: 'admin', replies: { 'GET /admin/summary': emptySummary } });

        await pressButton(stepName);

        expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    });

    it('marks a finished step as done', async () => {
        const firstSteps = { ...emptySummary.firstSteps, hasBatch: true };
        await renderApp({ role: 'admin', replies: { 'GET /admin/summary': { ...emptySummary, firstSteps } } });

        expect(await screen.findByText('First batch created')).toBeOnTheScreen();
    });

    it('disappears when every step is done', async () => {
        await renderApp({ role: 'admin' });
        await screen.findByText('684');

        expect(screen.queryByText('First steps')).not.toBeOnTheScreen();
    });
});
