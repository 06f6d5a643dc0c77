import { screen } from '@testing-library/react-native';

import { settings } from '../../../../dev/api/fixtures/accounts';
import { replyWithError } from '../../../../dev/api/replies';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function openSetting(title, replies?) {
    const app = await renderApp({ role: 'admin', replies });
    await pressControl('tab', 'More');
    await pressButton(/^Settings/);
    await pressButton(new RegExp(`^${title}`));
    return app;
}

it.each([
    ['Distributor name', 'Name', ' Deccan Spares ', { distributorName: 'Deccan Spares' }],
    ['Support phone', 'Phone number', '', { supportPhone: '' }],
    ['Minimum redemption', 'Points', '1,000', { minRedeem: 1000 }],
    ['Referral bonus', 'Points', '0', { referralBonus: 0 }],
    ['Value of a point', 'Rupees per point', '0.25', { paisePerPoint: 25 }]
])('saves %s alone', async (title, fieldLabel, text, expectedBody) => {
    const app = await openSetting(title);

    await fillField(fieldLabel, text);
    await pressButton('Save');
    await screen.findByText('Setting saved');

    expect(app.api.getRequests('PATCH /admin/settings')[0].body).toEqual(expectedBody);
});

it('explains why the sign-in mobile cannot be the support phone', async () => {
    const fieldErrors = { supportPhone: 'same_as_admin_mobile' };
    await openSetting('Support phone', {
        'PATCH /admin/settings': replyWithError(400, 'validation_failed', { fieldErrors })
    });

    await pressButton('Save');

    expect(await screen.findByText(/can lock you out/)).toBeVisible();
});

it('changes the time zone before the first ledger entry', async () => {
    const app = await openSetting('Time zone', { 'GET /admin/settings': { ...settings, isTimeZoneLocked: false } });

    await pressControl('radio', 'Asia/Dubai');
    await screen.findByText('Setting saved');

    expect(app.api.getRequests('PATCH /admin/settings')[0].body).toEqual({ timeZone: 'Asia/Dubai' });
});

it('explains a locked time zone', async () => {
    await openSetting('Time zone');

    expect(await screen.findByText(/The time zone is locked/)).toBeVisible();
});
