import { FakeLocalNotifications } from '../../dev/fakes/FakeLocalNotifications';
import { FakeSocketServer } from '../../dev/fakes/FakeSocketServer';
import { createNotification } from '../../dev/InMemoryApi/fixtures/notifications';
import { createSocketPushService, SocketConnection } from '.';

function createConnectedService() {
  const server = new FakeSocketServer();
  const localNotifications = new FakeLocalNotifications();
  const connection = new SocketConnection('https://api.homerounds.test', server.createSocket);
  connection.connect({ token: 'token-1', onEnded: jest.fn() });
  return {
    server,
    localNotifications,
    service: createSocketPushService(connection, localNotifications),
  };
}

it.each([
  [true, 'websocket'],
  [false, null],
])('with permission %s, registers as %s', async (isPermissionGranted, expectedToken) => {
  const { service, localNotifications } = createConnectedService();
  localNotifications.isPermissionGranted = isPermissionGranted;

  expect(await service.register()).toBe(expectedToken);
});

it('forwards pushes and no other message', () => {
  const { service, server } = createConnectedService();
  const listener = jest.fn();
  service.onMessage(listener);

  server.send({ type: 'notifications_changed', subjectId: null });
  server.send({ type: 'push', notification: createNotification() });

  expect(listener.mock.calls).toEqual([[createNotification()]]);
});
