import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';

import { InMemoryApi } from '../dev/InMemoryApi';
import {
  createManagerAccount,
  createProviderAccount,
  TEST_PASSWORD,
} from '../dev/InMemoryApi/fixtures/accounts';
import { renderApp, renderScreen, setAppState } from '../dev/jest/render';
import { navigationRef } from './navigation';
import { accountRoutes } from './screens/account/routes';
import { adminRoutes } from './screens/admin/routes';
import { authRoutes } from './screens/auth/routes';
import { managerRoutes } from './screens/manager/routes';

function createList(name, audience, overrides) {
  const component = () => <Text>{name} rows</Text>;
  return {
    name,
    audience,
    getLabel: () => name,
    getTitle: () => `${name} title`,
    component,
    ...overrides,
  };
}

function registerScreen(areaRoutes, name, audiences, Screen = () => null) {
  jest.replaceProperty(areaRoutes, 'screens', {
    ...areaRoutes.screens,
    [name]: { component: Screen, audiences },
  });
}

const getRouteNames = () => navigationRef.getRootState().routes.map((route) => route.name);

describe('App', () => {
  beforeEach(() => {
    jest.replaceProperty(managerRoutes, 'homeLists', [createList('monitor', 'manager')]);
    jest.replaceProperty(adminRoutes, 'homeLists', [
      createList('team', 'admin', { useBadgeCount: () => 2 }),
    ]);
    registerScreen(authRoutes, 'AcceptInvite', ['signedOut', 'manager']);
    registerScreen(authRoutes, 'ResetPassword', ['signedOut']);
    registerScreen(accountRoutes, 'Settings', ['manager']);
  });

  it('replaces Sign in with the first list after signing in', async () => {
    await renderApp({ isSignedIn: false });
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'dana@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText('monitor rows')).toBeOnTheScreen();
    expect(getRouteNames()).toEqual(['Home']);
  });

  it('lets an admin switch to the team list, which shows its count', async () => {
    await renderApp({ api: new InMemoryApi(createManagerAccount({ isAdmin: true })) });

    fireEvent.press(screen.getByRole('tab', { name: /^team.*2$/ }));

    expect(await screen.findByText('team rows')).toBeOnTheScreen();
  });

  it('hides the team list from other case managers', async () => {
    await renderScreen('Home', { list: 'team' });

    expect(screen.getByText('monitor rows')).toBeOnTheScreen();
  });

  it('opens profile set-up for a provider without a profile', async () => {
    await renderApp({
      api: new InMemoryApi({ ...createProviderAccount(), hasProviderProfile: false }),
    });

    expect(getRouteNames()).toEqual(['ProfileSetup']);
  });

  it('returns to Sign in with the reason when the account is disabled', async () => {
    const { api } = await renderScreen('Settings', undefined);
    api.refuse('GET /me', 403, { code: 'account_disabled', message: 'Account disabled' });

    await setAppState('active');

    expect(await screen.findByText(/Account disabled/)).toBeOnTheScreen();
    expect(getRouteNames()).toEqual(['SignIn']);
  });

  it('opens an invite link above Sign in on a cold start', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('homerounds://invite/a-B_9');

    await renderApp({ isSignedIn: false });

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'SignIn' },
      { name: 'AcceptInvite', params: { inviteToken: 'a-B_9' } },
    ]);
  });

  it('opens a reset link while running', async () => {
    await renderApp({ isSignedIn: false });
    const [, onUrl] = Linking.addEventListener.mock.lastCall;

    await act(async () => onUrl({ url: 'homerounds://reset-password/c7' }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ResetPassword',
      params: { resetToken: 'c7' },
    });
  });

  it('covers the app while it is inactive', async () => {
    await renderApp();
    expect(screen.queryByRole('img', { name: 'HomeRounds' })).toBeNull();

    await setAppState('inactive');

    expect(screen.getByRole('img', { name: 'HomeRounds' })).toBeOnTheScreen();
  });

  it('offers a way back to Home after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    registerScreen(accountRoutes, 'Settings', ['manager'], () => {
      throw new Error('render failure');
    });
    await renderScreen('Settings', undefined);

    fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

    await waitFor(() => expect(getRouteNames()).toEqual(['Home']));
    consoleError.mockRestore();
  });
});
