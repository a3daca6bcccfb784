import type { AreaRoutes } from '../../navigation/types';
import { NotificationBell } from './NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: AreaRoutes<NotificationsParamList> = {
  screens: {
    Notifications: { component: NotificationsScreen, audiences: ['manager', 'provider'] },
  },
  homeLists: [],
  headerAction: NotificationBell,
};
