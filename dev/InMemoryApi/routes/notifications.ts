import type { NotificationItem, NotificationPage, UnreadCount } from '../../../src/api';
import type { RegisterRoutes } from '../SessionRouter';

interface NotificationsData {
  items: NotificationItem[];
}

export const registerNotificationsRoutes: RegisterRoutes<NotificationsData> = (router) => {
  const data: NotificationsData = { items: [] };

  function markRead(items: NotificationItem[]): void {
    items.forEach((item) => Object.assign(item, { readAt: router.serverTime }));
  }

  router.on<NotificationPage>('GET /notifications', () => ({
    items: data.items,
    nextCursor: null,
  }));
  router.on<UnreadCount>('GET /notifications/unread-count', () => ({
    unreadCount: data.items.filter((item) => item.readAt === null).length,
  }));
  router.on('POST /notifications/read-all', () => markRead(data.items));
  router.on('POST /notifications/:id/read', ({ pathParams }) =>
    markRead(data.items.filter((item) => item.id === pathParams.id)),
  );
  return data;
};
