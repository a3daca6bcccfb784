import type { RegisterRoutes } from '../SessionRouter';

export const registerManagerRoutes: RegisterRoutes<object> = () => ({});
