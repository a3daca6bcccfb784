import notifee, { EventType } from 'react-native-notify-kit';

import { createNotification } from '../../../dev/InMemoryApi/fixtures/notifications';
import { flushPromises } from '../../../dev/jest/store';
import { createLocalNotifications } from './localNotifications';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual<object>('react-native-notify-kit/jest-mock'),
);

const mockNotifee = jest.mocked(notifee);
const item = createNotification();
const notification = { data: { item: JSON.stringify(item) } };

beforeEach(() => mockNotifee.getInitialNotification.mockResolvedValue(null));

it('displays on the channel that it creates, with the small icon', async () => {
  await createLocalNotifications().show(item);

  expect(mockNotifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
    ...notification,
    title: item.title,
    android: {
      channelId: mockNotifee.createChannel.mock.lastCall?.[0].id,
      smallIcon: 'ic_notification',
    },
  });
});

it('delivers the press that launched the app to a later listener', async () => {
  mockNotifee.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
  const localNotifications = createLocalNotifications();
  await flushPromises();
  const listener = jest.fn();

  localNotifications.onPress(listener);

  expect(listener.mock.calls).toEqual([[item]]);
});

it('delivers a press once, and ignores a dismissal', async () => {
  const listener = jest.fn();
  createLocalNotifications().onPress(listener);
  const emitEvent = mockNotifee.onBackgroundEvent.mock.lastCall?.[0];

  await emitEvent?.({
    type: EventType.DISMISSED,
    detail: { notification: { data: { item: '{}' } } },
  });
  await emitEvent?.({ type: EventType.PRESS, detail: { notification } });
  await emitEvent?.({ type: EventType.PRESS, detail: { notification } });

  expect(listener.mock.calls).toEqual([[item]]);
});
