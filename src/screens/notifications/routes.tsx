import type { AreaRoutes } from '../../navigation/types';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: AreaRoutes<NotificationsParamList> = {
  screens: {},
  homeLists: [],
};
