import { fireEvent, screen } from '@testing-library/react-native';

import { fraudAlerts } from '../../../dev/api/fixtures/alerts';
import { loseResponse, neverRespond, replyWithError, replyWithPages } from '../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

const ROUTE = 'GET /admin/fraud-alerts';
const FIRST_ITEM_TEXT = /Two mechanics scanned the same label/;
const SECOND_ITEM_TEXT = /This isn’t one of your codes/;

const replyWithOneItemPerPage = ({ query }) => replyWithPages(fraudAlerts)({ query: { ...query, limit: '1' } });

/** Fraud alerts stands for every paged list. */
async function renderList(reply) {
    const app = await renderApp({ role: 'admin', replies: { [ROUTE]: reply } });
    await pressControl('tab', 'More');
    await pressButton(/^Fraud alerts/);
    return app;
}

it('shows a skeleton during the first load', async () => {
    await renderList(neverRespond);

    expect(await screen.findByLabelText('Loading')).toBeVisible();
});

it('loads the first page on Retry after an error', async () => {
    const app = await renderList(replyWithError(500, 'internal_error'));
    await screen.findByText(/The server ran into a problem/);
    app.api.resetReply(ROUTE);

    await pressButton('Retry');

    expect(await screen.findByText(FIRST_ITEM_TEXT)).toBeVisible();
});

it('appends the next page at the end of the list', async () => {
    await renderList(replyWithOneItemPerPage);

    fireEvent(await screen.findByText(FIRST_ITEM_TEXT), 'endReached');

    expect(await screen.findByText(SECOND_ITEM_TEXT)).toBeVisible();
});

it('loads a failed page on Retry', async () => {
    const app = await renderList(replyWithOneItemPerPage);
    const firstItem = await screen.findByText(FIRST_ITEM_TEXT);
    app.api.queueReply(ROUTE, loseResponse);

    fireEvent(firstItem, 'endReached');
    await pressButton('Retry');

    expect(await screen.findByText(SECOND_ITEM_TEXT)).toBeVisible();
});

it('names the search query that matched nothing', async () => {
    await renderList(replyWithPages([]));

    await pressButton('Search');
    await fillField('Mechanic or short code', ' zafar ');

    expect(await screen.findByText(/Nothing matches “zafar”/)).toBeVisible();
});
