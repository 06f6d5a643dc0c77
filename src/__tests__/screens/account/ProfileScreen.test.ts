import { screen } from '@testing-library/react-native';

import { darkColors } from '../../../constants/theme';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { confirmSignOut } from '../../support/authActions';
import { renderApp } from '../../support/renderApp';

async function renderProfile(options?) {
    const app = await renderApp(options);
    await pressControl('tab', 'Profile');
    return app;
}

it('shows the edited profile after saving', async () => {
    await renderProfile();

    await pressButton('Edit profile');
    await fillField('Shop name', ' Kumar Motors ');
    await pressButton('Save');

    expect(await screen.findByText('Kumar Motors · Pune')).toBeVisible();
});

it('applies the selected theme', async () => {
    await renderProfile();

    await pressButton(/Theme/);
    await pressControl('radio', 'Dark');

    expect(screen.getByText('Edit profile')).toHaveStyle({ color: darkColors.text });
});

it('applies the selected theme to native dialogs', async () => {
    const app = await renderProfile();

    await pressButton(/Theme/);
    await pressControl('radio', 'Dark');

    expect(app.nativeColorSchemes).toEqual(['unspecified', 'dark']);
});

it('sends the selected language to the server', async () => {
    const app = await renderProfile();

    await pressButton(/Language/);
    await pressControl('radio', 'हिन्दी');
    await screen.findByText('प्रोफ़ाइल बदलें');

    expect(app.api.getRequests('PATCH /me').map(({ body }) => body)).toEqual([{ language: 'hi' }]);
});

it('calls the distributor', async () => {
    const app = await renderProfile();

    await pressButton(/Call distributor/);

    expect(app.openedUrls).toEqual(['tel:9000000099']);
});

it('removes the push token at sign-out', async () => {
    const app = await renderProfile();

    await confirmSignOut();
    await screen.findByRole('heading', { name: 'Sign in' });

    expect(app.api.getRequests('POST /auth/logout')).toHaveLength(1);
});

it('signs out while offline', async () => {
    const app = await renderProfile();
    await app.setOnline(false);

    await confirmSignOut();
    await screen.findByRole('heading', { name: 'Sign in' });

    expect(await app.tokenStorage.readToken()).toBeNull();
});
