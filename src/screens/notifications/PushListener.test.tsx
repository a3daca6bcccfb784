import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/services';
import { InMemoryApi } from '../../../dev/InMemoryApi';
import {
  createManagerAccount,
  createProviderAccount,
} from '../../../dev/InMemoryApi/fixtures/accounts';
import {
  createNotification,
  createRecordNotification,
} from '../../../dev/InMemoryApi/fixtures/notifications';
import { createRecord } from '../../../dev/InMemoryApi/fixtures/records';
import { renderApp } from '../../../dev/jest/render';

it('shows a push as a local notification', async () => {
  const { services } = await renderApp();

  services.pushService.emit(createNotification());

  expect(services.localNotifications.displayedItems).toEqual([createNotification()]);
});

it('opens the record request of a pressed notification', async () => {
  const api = new InMemoryApi(createProviderAccount());
  api.recordsData.records.push(createRecord());
  const { services } = await renderApp({ api });

  act(() => services.localNotifications.press(createRecordNotification()));

  expect(await screen.findByText('Insurance claim')).toBeOnTheScreen();
});

it('opens the target of the press that launched the app', async () => {
  const api = new InMemoryApi(createProviderAccount());
  const services = createFakeServices(api);
  jest.spyOn(services.localNotifications, 'onPress').mockImplementation((listener) => {
    listener(createNotification({ kind: 'request_cancelled' }));
    return jest.fn();
  });

  await renderApp({ api, services });

  expect(await screen.findByRole('heading', { name: 'My visits' })).toBeOnTheScreen();
});

it('clears local notifications when the session ends', async () => {
  const { services } = await renderApp();
  services.pushService.emit(createNotification());

  act(() => services.socketServer.close(4401));

  expect(services.localNotifications.displayedItems).toEqual([]);
});

it('shows no push while signed out', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  services.pushService.emit(createNotification());

  expect(services.localNotifications.displayedItems).toEqual([]);
});

it.each([
  [true, 1],
  [false, 0],
])('with pushEnabled %s, registers %i times', async (pushEnabled, expectedCount) => {
  const api = new InMemoryApi(createManagerAccount({ pushEnabled }));
  const services = createFakeServices(api);
  const register = jest.spyOn(services.pushService, 'register');

  await renderApp({ api, services });

  expect(register).toHaveBeenCalledTimes(expectedCount);
});
