import { screen } from '@testing-library/react-native';

import { distributor } from '../../../../dev/api/fixtures/accounts';
import { loseResponse } from '../../../../dev/api/replies';
import { pressButton } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function openRefer(options = {}) {
    const app = await renderApp(options);
    await pressButton('Refer');
    return app;
}

it('copies the referral code', async () => {
    const app = await openRefer();
    await pressButton('Copy code');

    expect(app.copiedTexts).toEqual(['K7M2QX']);
});

it('shares an invite that names the distributor and the code', async () => {
    const app = await openRefer();
    await screen.findByText('How it works');
    await pressButton('Share invite');

    expect(app.sharedTexts).toEqual([expect.stringMatching(/Deccan Auto Spares.*K7M2QX$/)]);
});

it('shares the code while the server is unreachable', async () => {
    const app = await openRefer({ replies: { 'GET /distributor': loseResponse, 'GET /referrals': loseResponse } });
    await pressButton('Share invite');

    expect(app.sharedTexts).toEqual([expect.stringMatching(/my distributor.*K7M2QX$/)]);
});

it('states the bonus that the distributor has set', async () => {
    await openRefer({ replies: { 'GET /distributor': { ...distributor, referralBonus: 250 } } });

    expect(await screen.findByText('You get 250 points when they scan their first part.')).toBeOnTheScreen();
});

it('promises no bonus when it is zero', async () => {
    await openRefer({ replies: { 'GET /distributor': { ...distributor, referralBonus: 0 } } });
    await screen.findByText('Ganesh More');

    expect(screen.getByText('Invite a mechanic to Pinion')).toBeOnTheScreen();
    expect(screen.queryByText('How it works')).toBeNull();
});

it('shows the progress of each referred mechanic', async () => {
    await openRefer();

    expect(await screen.findAllByText(/^(Awaiting approval|Awaiting first scan|Bonus paid)$/)).toHaveLength(3);
    expect(await screen.findByLabelText('Points earned: 100')).toBeOnTheScreen();
});

it('tells a suspended mechanic that the code does not work', async () => {
    await openRefer({ account: { status: 'suspended' } });

    expect(await screen.findByText(/^Nobody can register with your code/)).toBeOnTheScreen();
    expect(screen.queryByText('Share invite')).toBeNull();
});
