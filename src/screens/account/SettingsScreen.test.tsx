import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createProviderAccount } from '../../../dev/InMemoryApi/fixtures/accounts';
import { fillFields, pressButton, pressSheetButton } from '../../../dev/jest/interactions';
import { renderScreen, setOnline } from '../../../dev/jest/render';

describe('SettingsScreen', () => {
  it('signs out offline', async () => {
    await setOnline(await renderScreen('Settings', undefined), false);

    await pressButton('Sign out');
    await pressSheetButton('Sign out?', 'Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('stays signed in when signing out on all devices fails', async () => {
    const { api } = await renderScreen('Settings', undefined);
    api.timeOut('POST /auth/logout-all');

    await pressButton(/Sign out on all devices/);
    await pressButton('Sign out everywhere');

    expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('shows a provider their profile and time off', async () => {
    await renderScreen('Settings', undefined, { api: new InMemoryApi(createProviderAccount()) });

    expect(screen.getAllByRole('button', { name: /Provider profile|Time off/ })).toHaveLength(2);
  });

  it('shows no organisation settings to a case manager who is not an admin', async () => {
    await renderScreen('Settings', undefined);

    expect(screen.queryByText('Skill list')).toBeNull();
  });

  it('shows the new name after a save', async () => {
    await renderScreen('Settings', undefined);
    await pressButton(/Dana Kim/);
    await fillFields({ 'Your name': 'Dana Kessler' });

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Dana Kessler/ })).toBeOnTheScreen();
  });

  it('refuses an incomplete phone number', async () => {
    await renderScreen('AccountDetails', undefined);
    await fillFields({ Phone: '555-0142' });

    await pressButton('Save');

    expect(await screen.findByText(/Enter a full phone number/)).toBeOnTheScreen();
  });
});
