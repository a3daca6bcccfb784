import type { LiveConnection, LocalNotifications, PushService } from './types';

/** The server addresses a user's sockets by session, so the token only names the transport. */
const SOCKET_PUSH_TOKEN = 'websocket';

/** Push without a vendor. It cannot reach an app that is closed or suspended. */
export function createSocketPushService(
  liveConnection: LiveConnection,
  localNotifications: LocalNotifications,
): PushService {
  return {
    register: async () =>
      (await localNotifications.requestPermission()) ? SOCKET_PUSH_TOKEN : null,
    onMessage: (listener) =>
      liveConnection.onMessage((message) => {
        if (message.type === 'push') {
          listener(message.notification);
        }
      }),
  };
}
