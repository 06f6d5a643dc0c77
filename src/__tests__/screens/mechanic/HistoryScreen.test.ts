import { fireEvent, screen } from '@testing-library/react-native';

import { claimHistory, scanHistory } from '../../../../dev/api/fixtures/ledger';
import { replyWithPages } from '../../../../dev/api/replies';
import { pressButton, pressControl } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

const [scan, olderScan, referral, adjustment] = scanHistory;
const [openClaim, , paidClaim, rejectedClaim] = claimHistory;

async function openHistory({ scans = replyWithPages([]), claims = replyWithPages([]) } = {}) {
    await renderApp({
        replies: { 'GET /history': (request) => (request.query.type === 'claims' ? claims : scans)(request) }
    });
    await pressButton('History');
}

async function expectTexts(expectedTexts) {
    for (const expectedText of expectedTexts) {
        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
}

it.each([
    ['a scan', scan, ['Front brake pad set', /7KQ2-M4XA$/, '+50']],
    ['a referral bonus', referral, ['Referral bonus', /Imran Shaikh$/, '+100']],
    ['a bonus for a deleted account', { ...referral, referredName: '' }, [/Deleted account$/]],
    ['a credit', adjustment, ['Points added', 'Opening balance', '+300']],
    ['a debit', { ...adjustment, points: -120, reason: 'Unsold stock' }, ['Points deducted', 'Unsold stock', '−120']]
])('explains %s under Scans', async (_description, item, expectedTexts) => {
    await openHistory({ scans: replyWithPages([item]) });

    await expectTexts(expectedTexts);
});

it.each([
    ['an open claim', openClaim, ['Claim for ₹1,250', 'Open', 'To be paid to anil.motors@examplebank', '−2,500']],
    ['a paid claim', paidClaim, ['Paid', /^Paid on/, 'Paid in cash at the counter']],
    ['a rejected claim', rejectedClaim, ['Rejected', /^Points returned on/, 'Sent twice by mistake']]
])('explains %s under Claims', async (_description, item, expectedTexts) => {
    await openHistory({ claims: replyWithPages([item]) });
    await pressControl('tab', 'Claims');

    await expectTexts(expectedTexts);
});

it('separates scans at 23:50 and 00:10 across a year end in the distributor’s time zone', async () => {
    await openHistory({
        scans: replyWithPages([
            { ...scan, createdAt: '2024-12-31T18:40:00Z' },
            { ...olderScan, createdAt: '2024-12-31T18:20:00Z' }
        ])
    });

    expect(await screen.findByText(/^Wed, 1 Jan,? 2025$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Tue, 31 Dec,? 2024$/)).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
    await openHistory({
        scans: ({ query }) =>
            query.cursor ? { items: [olderScan], nextCursor: null } : { items: [scan], nextCursor: 'second-page' }
    });
    fireEvent(await screen.findByText('Front brake pad set'), 'endReached');

    expect(await screen.findByText('Oil filter')).toBeOnTheScreen();
});

it('leads from "No scans yet" to the camera', async () => {
    await openHistory();
    await screen.findByText('No scans yet');
    await pressButton('Scan a part');

    expect(await screen.findByText('Point at the QR code on the label')).toBeOnTheScreen();
});
