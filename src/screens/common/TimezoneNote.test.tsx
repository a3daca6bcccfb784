import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/services';
import { createProviderApi } from '../../../dev/jest/provider';
import { renderApp } from '../../../dev/jest/render';

async function renderListInTimezone(deviceTimezone: string) {
  const api = createProviderApi();
  const services = createFakeServices(api);
  services.deviceLocale.getTimezone = () => deviceTimezone;
  await renderApp({ api, services });
  await screen.findByText('No matching requests');
}

it('names the organisation’s timezone on a device in another one', async () => {
  await renderListInTimezone('America/Chicago');

  expect(screen.getByText('Times are in Eastern Time')).toBeOnTheScreen();
});

it('is absent on a device whose timezone has the same offset', async () => {
  await renderListInTimezone('America/Toronto');

  expect(screen.queryByText(/^Times are in/)).toBeNull();
});
