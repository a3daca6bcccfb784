import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createProviderAccount } from '../../../dev/InMemoryApi/fixtures/accounts';
import {
  createAssignedRequestDetail,
  createRequestDetail,
} from '../../../dev/InMemoryApi/fixtures/manager';
import { createNotification } from '../../../dev/InMemoryApi/fixtures/notifications';
import { navigateTo, relaunchOffline, renderApp, renderScreen } from '../../../dev/jest/render';
import type { NotificationItem } from '../../api';
import { navigationRef } from '../../navigation';

function createApi(items: NotificationItem[], api = new InMemoryApi()) {
  api.notificationsData.items = items;
  return api;
}

async function pressOnlyNotification(api: InMemoryApi) {
  await renderScreen('Notifications', undefined, { api });
  fireEvent.press(await screen.findByText(/^#1042/));
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).not.toBe('Notifications'));
  return navigationRef.getCurrentRoute();
}

it('names the unread count on the bell', async () => {
  const readItem = createNotification({ id: 'read', readAt: '2027-01-11T13:56:00Z' });

  await renderApp({ api: createApi([createNotification(), readItem]) });

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('marks one notification as read', async () => {
  const api = createApi([
    createNotification(),
    createNotification({ id: 'late', title: 'Visit late' }),
  ]);
  await renderScreen('Notifications', undefined, { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark as read: Visit late' }));

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  const api = createApi([createNotification(), createNotification({ id: 'other' })]);
  await renderScreen('Notifications', undefined, { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const api = new InMemoryApi();
  api.on('GET /notifications', ({ query }) =>
    query.cursor
      ? { items: [createNotification({ id: 'older', title: 'Visit late' })], nextCursor: null }
      : { items: [createNotification()], nextCursor: 'page-2' },
  );
  await renderScreen('Notifications', undefined, { api });

  fireEvent(await screen.findByText('Provider withdrew'), 'endReached');

  expect(await screen.findByText('Visit late')).toBeOnTheScreen();
});

it('opens offline after a cold start, without an earlier visit', async () => {
  const app = await renderApp({ api: createApi([createNotification()]) });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await relaunchOffline(app);

  await navigateTo('Notifications', undefined);

  expect(await screen.findByText('Provider withdrew')).toBeOnTheScreen();
});

describe('a tap', () => {
  it('opens the request', async () => {
    const api = createApi([createNotification()]);
    api.managerData.requests.push(createRequestDetail({ id: 'request-1' }));

    const route = await pressOnlyNotification(api);

    expect(route).toMatchObject({ name: 'RequestDetail', params: { requestId: 'request-1' } });
  });

  it('on an offer that the provider has accepted opens the visit', async () => {
    const offer = createNotification({ kind: 'request_offered' });
    const api = createApi([offer], new InMemoryApi(createProviderAccount()));
    api.providerData.visits.push(createAssignedRequestDetail({ id: 'request-1' }));

    const route = await pressOnlyNotification(api);

    expect(route).toMatchObject({ name: 'VisitDetail', params: { requestId: 'request-1' } });
  });

  it('marks the notification as read', async () => {
    const api = createApi([createNotification()]);

    await pressOnlyNotification(api);

    expect(api.notificationsData.items[0]?.readAt).not.toBeNull();
  });

  it.each([
    ['a request that is no longer theirs', 'monitor', {}],
    ['a record request that is no longer theirs', 'records', { recordId: 'record-1' }],
    ['a bulk transfer', 'monitor', { kind: 'request_transferred', visitCount: 3 }],
  ] as const)('by a case manager on %s opens the list "%s"', async (_label, list, overrides) => {
    const route = await pressOnlyNotification(createApi([createNotification(overrides)]));

    expect([route?.name, route?.params]).toEqual(['Home', { list }]);
  });

  it.each([
    ['a taken offer', 'open', 'request_offered'],
    ['a cancellation', 'visits', 'request_cancelled'],
  ] as const)('by a provider on %s opens the list "%s"', async (_label, list, kind) => {
    const api = createApi([createNotification({ kind })], new InMemoryApi(createProviderAccount()));

    const route = await pressOnlyNotification(api);

    expect([route?.name, route?.params]).toEqual(['Home', { list }]);
  });
});
