import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/services';
import { InMemoryApi } from '../../../dev/InMemoryApi';
import { renderComponent, setAppState } from '../../../dev/jest/render';
import type { AccountInput } from '../../api';
import { NotificationPreferences } from './NotificationPreferences';

function renderWithRefusedPermission() {
  const api = new InMemoryApi();
  const services = createFakeServices(api);
  services.localNotifications.isPermissionGranted = false;
  return renderComponent(<NotificationPreferences />, { api, services });
}

it.each([
  ['Push notifications', { pushEnabled: false }],
  ['E-mail', { emailEnabled: false }],
])('saves the switch "%s"', async (label, expectedBody) => {
  const { api } = await renderComponent(<NotificationPreferences />);
  api.on<unknown, AccountInput>('PATCH /me', ({ body }) => ({
    ...api.account,
    user: { ...api.account.user, ...body },
  }));

  fireEvent(screen.getByLabelText(label), 'valueChange', false);

  await waitFor(() => expect(api.getRequests('PATCH /me')).toMatchObject([{ body: expectedBody }]));
});

it('keeps the previous value when the server refuses', async () => {
  const { api } = await renderComponent(<NotificationPreferences />);
  api.refuse('PATCH /me', 503, { code: 'unavailable', message: 'Try again later.' });

  fireEvent(screen.getByLabelText('E-mail'), 'valueChange', false);

  await screen.findByText('Try again later.');
  expect(screen.getByLabelText('E-mail')).toHaveProp('value', true);
});

it('opens the system settings when permission is refused', async () => {
  const { services } = await renderWithRefusedPermission();

  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});

it('drops the explanation once permission is granted in the system settings', async () => {
  const { services } = await renderWithRefusedPermission();
  await screen.findByRole('button', { name: 'Open phone settings' });

  services.localNotifications.isPermissionGranted = true;
  await setAppState('active');

  expect(screen.queryByRole('button', { name: 'Open phone settings' })).toBeNull();
});
