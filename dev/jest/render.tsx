import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { AppStateStatus } from 'react-native';

import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { navigationRef, type RootParamList, type RouteName } from '../../src/navigation';
import { FAKE_PICKER_TEST_ID } from '../fakes/FakeDateTimePicker';
import { emitAppState } from '../fakes/appState';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { InMemoryApi } from '../InMemoryApi';
import { storeSession } from '../storeSession';
import { flushPromises } from './store';

interface RenderOptions {
  api?: InMemoryApi;
  /** Pass an earlier render's services, with `isSignedIn: false`, to relaunch on the same device. */
  services?: FakeServices;
  /** Stores a new session for `api.account` before the launch. Defaults to true. */
  isSignedIn?: boolean;
}

export interface RenderedApp {
  api: InMemoryApi;
  services: FakeServices;
}

const Stack = createNativeStackNavigator();

async function actAndSettle(callback: () => void): Promise<void> {
  await act(async () => {
    callback();
    await flushPromises();
  });
}

async function launch(
  createRoot: (services: FakeServices) => ReactElement,
  { api = new InMemoryApi(), services = createFakeServices(api), isSignedIn = true }: RenderOptions,
): Promise<RenderedApp> {
  if (isSignedIn) {
    await storeSession(services, api.getSignedInAccount());
  }
  render(createRoot(services));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { api, services };
}

/** Launches the whole app. */
export function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  return launch((services) => <App services={services} />, options);
}

export function navigateTo<Name extends RouteName>(
  name: Name,
  params: RootParamList[Name],
): Promise<void> {
  return actAndSettle(() =>
    navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
  );
}

/** Launches the app and opens a screen on top of the first one. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  params: RootParamList[Name],
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const renderedApp = await renderApp(options);
  await navigateTo(name, params);
  return renderedApp;
}

/** Renders `element` as the screen `Subject`, above an empty screen `Previous`, inside the app's providers. */
export function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const initialState = { routes: [{ name: 'Previous' }, { name: 'Subject' }] };
  return launch(
    (services) => (
      <AppProviders services={services}>
        <NavigationContainer ref={navigationRef} initialState={initialState}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous">{() => null}</Stack.Screen>
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    ),
    options,
  );
}

/** Stores what has loaded, kills the app and launches it again with no network. */
export async function relaunchOffline(app: RenderedApp): Promise<void> {
  // redux-persist writes on a timer.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.unmount();
  app.api.isOffline = true;
  await renderApp({ ...app, isSignedIn: false });
}

/** Cuts or restores the connection, and lets the app notice. */
export async function setOnline({ api, services }: RenderedApp, isOnline: boolean): Promise<void> {
  api.isOffline = !isOnline;
  await actAndSettle(() => services.networkStatus.emit(isOnline));
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await actAndSettle(() => emitAppState(state));
}

/** `text` is `2027-01-12T14:00`, `2027-01-12` or `14:00`, in the organisation's timezone. */
export function pickDateTime(fieldLabel: string, text: string): void {
  fireEvent.press(screen.getByRole('button', { name: fieldLabel }));
  fireEvent.changeText(screen.getByTestId(FAKE_PICKER_TEST_ID), text);
}
