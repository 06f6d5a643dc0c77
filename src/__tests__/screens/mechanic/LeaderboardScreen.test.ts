import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { mechanicUser } from '../../../../dev/api/fixtures/accounts';
import { pressButton, pressControl } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

const topEntries = Array.from({ length: 50 }, (_, index) => ({
    rank: index + 1,
    userId: `user-${index + 1}`,
    name: `Mechanic ${index + 1}`,
    city: 'Pune',
    points: 5000 - index
}));
const ownEntry = { userId: mechanicUser.id, name: mechanicUser.name, points: 210 };

async function openLeaderboard(reply?) {
    await renderApp({ replies: reply && { 'GET /leaderboard': reply } });
    await pressButton('Leaderboard');
}

async function isTextPinned(text: string) {
    await screen.findByText(text);
    return screen.UNSAFE_getAllByType(ScrollView).every((scrollView) => !within(scrollView).queryByText(text));
}

it('lists the top 50, with the first three on the podium', async () => {
    await openLeaderboard({ items: topEntries, currentUserEntry: null });

    expect(await screen.findAllByLabelText(/^#(\d) · Mechanic \1 · Pune/)).toHaveLength(3);
    expect(screen.getAllByText(/^Mechanic \d+$/)).toHaveLength(47);
});

it('pins the own row outside the top 50, with the points to the next rank', async () => {
    await openLeaderboard({ items: topEntries, currentUserEntry: { ...ownEntry, rank: 64, pointsToNextRank: 16 } });

    expect(await isTextPinned('16 points to reach #63')).toBe(true);
});

it('marks the own entry in the list as well as in the pinned row', async () => {
    const entry = { ...ownEntry, rank: 5, pointsToNextRank: 16 };
    await openLeaderboard({ items: [...topEntries.slice(0, 4), entry], currentUserEntry: entry });

    expect(await screen.findAllByText('You')).toHaveLength(2);
});

it('names no next rank for the leader', async () => {
    const entry = { ...ownEntry, rank: 1 };
    await openLeaderboard({ items: [entry], currentUserEntry: entry });

    expect(await screen.findByText('You’re in the lead')).toBeOnTheScreen();
});

it('tells an unranked mechanic how to get a rank', async () => {
    await openLeaderboard({ items: topEntries.slice(0, 2), currentUserEntry: null });

    expect(await screen.findByText('Scan a part to get a rank')).toBeOnTheScreen();
});

it('switches from an empty month to all time', async () => {
    await openLeaderboard(({ query }) => ({
        items: query.period === 'all' ? topEntries.slice(0, 4) : [],
        currentUserEntry: null
    }));
    await screen.findByText('No points this month yet');
    await pressControl('tab', 'All time');

    expect(await screen.findByText('Mechanic 4')).toBeOnTheScreen();
});
