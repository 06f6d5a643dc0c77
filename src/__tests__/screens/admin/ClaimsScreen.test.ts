import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { openClaim } from '../../../../dev/api/fixtures/ledger';
import { loseResponse, neverRespond, replyWithError, replyWithPages } from '../../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { submitClaimRejection, submitPayment } from '../../support/adminActions';
import { setPhoneDisplay } from '../../support/display';
import { renderApp } from '../../support/renderApp';

const PAY_ROUTE = 'POST /admin/claims/{id}/pay';
const REJECT_ROUTE = 'POST /admin/claims/{id}/reject';

async function showClaim(changes = {}) {
    const app = await renderApp({
        role: 'admin',
        replies: { 'GET /admin/claims': replyWithPages([{ ...openClaim, ...changes }]) }
    });
    await pressControl('tab', 'Claims');
    await screen.findByText('Anil Kadam');
    return app;
}

it.each([
    [1, /^AKAnil Kadam.*₹1,250/],
    [2, /^Anil Kadam.*₹1,250/]
])('keeps the name and amount, and the avatar where it fits, at font scale %d', async (fontScale, expected) => {
    setPhoneDisplay({ fontScale });

    await showClaim();

    expect(screen.getByRole('button', { name: /Anil Kadam/ })).toHaveTextContent(expected);
});

it.each([
    ['Paid', 'Paid in cash at the counter'],
    ['Rejected', 'Sent twice by mistake']
])('lists %s claims with their comment and no action', async (listName, expectedComment) => {
    await renderApp({ role: 'admin' });
    await pressControl('tab', 'Claims');

    await pressControl('tab', listName);

    expect(await screen.findByText(expectedComment)).toBeOnTheScreen();
    expect(screen.queryByText('Mark paid')).not.toBeOnTheScreen();
});

it('searches the selected list on the server', async () => {
    const app = await showClaim();
    app.api.setReply('GET /admin/claims', replyWithPages([]));

    await pressButton('Search');
    await fillField('Name, mobile, shop or city', 'Joseph');

    await screen.findByText('No results');
    expect(app.api.getRequests('GET /admin/claims').at(-1).query).toEqual({ status: 'open', searchQuery: 'Joseph' });
});

it('copies the UPI id', async () => {
    const app = await showClaim();

    await pressButton('Mark paid');
    await pressButton(/Copy UPI ID/);

    expect(app.copiedTexts).toEqual(['anil.motors@examplebank']);
});

it('shows a payment QR with the destination and amount of the claim', async () => {
    await showClaim();

    await pressButton('Mark paid');
    await pressButton('Show QR');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
        'upi://pay?pa=anil.motors@examplebank&pn=Anil%20Kadam&am=1250.00&cu=INR'
    );
});

it('asks for payment in person, in points, without a UPI id or rupee value', async () => {
    await showClaim({ upiId: undefined, amountPaise: undefined });

    await pressButton('Mark paid');

    await screen.findByText(/Pay in person first/);
    expect(screen.getByText('Pay 2,500 points to Anil Kadam')).toBeOnTheScreen();
    expect(screen.queryByText('Show QR')).not.toBeOnTheScreen();
});

it.each([
    ['Suspended', 'This mechanic is suspended.', { mechanic: { ...openClaim.mechanic, status: 'suspended' } }],
    ['2 alerts', '2 fraud alerts are open.', { openAlertCount: 2 }],
    ['UPI ID changed', 'The UPI ID changed in the last week.', { hasRecentUpiChange: true }],
    ['PIN changed', 'The PIN changed in the last week.', { hasRecentPinChange: true }]
])('warns "%s" on the card and in the payment sheet', async (expectedLabel, expectedExplanation, changes) => {
    await showClaim(changes);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();

    await pressButton('Mark paid');

    expect(await screen.findByText(expectedExplanation)).toBeOnTheScreen();
});

describe('opening the payment sheet from a stale list', () => {
    async function openPayment(currentClaimsReply) {
        const app = await showClaim();
        app.api.setReply('GET /admin/claims', currentClaimsReply);
        await pressButton('Mark paid');
    }

    it.each([
        ['was settled meanwhile', replyWithPages([]), /already settled/],
        ['cannot be checked', loseResponse, 'Don’t pay yet'],
        ['is still being checked', neverRespond, /^Checking/]
    ])('offers no way to pay a claim that %s', async (_state, reply, expectedText) => {
        await openPayment(reply);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
        expect(screen.queryByText('Show QR')).not.toBeOnTheScreen();
    });

    it('removes a claim that was settled meanwhile from the list', async () => {
        await openPayment(replyWithPages([]));

        expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
    });

    it('shows a warning that arose after the list was loaded', async () => {
        await openPayment(replyWithPages([{ ...openClaim, hasRecentPinChange: true }]));

        expect(await screen.findByText('The PIN changed in the last week.')).toBeOnTheScreen();
    });

    it('finds the claim beyond the first page of its mechanic', async () => {
        const olderClaims = Array.from({ length: 50 }, (_, index) => ({ ...openClaim, id: `older-${index}` }));
        await openPayment(replyWithPages([...olderClaims, openClaim]));

        expect(await screen.findByText('Show QR')).toBeOnTheScreen();
    });
});

it('marks a claim paid with the typed note', async () => {
    const app = await showClaim();

    await submitPayment('UPI ref 4471');

    await screen.findByText('Marked paid to Anil Kadam');
    expect(app.api.getRequests(PAY_ROUTE)).toMatchObject([{ id: openClaim.id, body: { note: 'UPI ref 4471' } }]);
});

it('removes a paid claim from Open before the refetch answers', async () => {
    const app = await showClaim();
    app.api.setReply('GET /admin/claims', neverRespond);

    await submitPayment();

    expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
});

it('explains, closes the sheet and refreshes when the claim was settled meanwhile', async () => {
    const app = await showClaim();
    app.api.setReply(PAY_ROUTE, replyWithError(409, 'state_conflict'));
    await pressButton('Mark paid');
    await screen.findByText('Show QR');
    app.api.setReply('GET /admin/claims', replyWithPages([]));

    await pressButton('Mark paid');

    expect(await screen.findByText(/already settled/)).toBeOnTheScreen();
    expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Mark paid')).not.toBeOnTheScreen());
});

it('keeps the note of a payment that could not be sent offline', async () => {
    const app = await showClaim();
    await app.setOnline(false);

    await submitPayment('UPI ref 4471');

    expect(await screen.findByText(/nothing was sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('UPI ref 4471');
});

it('does not reject a claim without a reason', async () => {
    const app = await showClaim();

    await submitClaimRejection(' ');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
    expect(app.api.getRequests(REJECT_ROUTE)).toEqual([]);
});
