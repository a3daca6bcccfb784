import type { RegisterRoutes } from '../SessionRouter';

export const registerNotificationsRoutes: RegisterRoutes<object> = () => ({});
